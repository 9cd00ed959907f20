import { lookOf, type Theme, type ThemeFields, type ThemeScope } from '@porchlight/common/contracts/themes';
import { appLooks, builtInLook, defaultBlogLook } from '@porchlight/common/themes/builtIn';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMyThemes } from '../../services/themes';
import type { ScreenProps } from '../../utils/routes';
import { ThemeForm } from './ThemeForm';

const blankTheme = (scope: ThemeScope, startFrom = ''): ThemeFields => ({
  name: '',
  ...(builtInLook(scope, startFrom) ?? (scope === 'app' ? appLooks.linen : defaultBlogLook)),
});

export function ThemeEditorScreen({ navigation, route: { params } }: ScreenProps<'ThemeEditor'>): ReactNode {
  const { t } = useTranslation();
  const mine = useMyThemes();
  // Once found it is held, so that deleting it does not swap the form for "gone" on the way out.
  const [theme, holdTheme] = useState<Theme>();
  const found = mine.data?.find(({ id }) => id === params.themeId);
  if (found && found !== theme) holdTheme(found);

  if (theme)
    return <ThemeForm scope={theme.scope} theme={theme} start={{ ...lookOf(theme), name: theme.name }} />;
  const scope = params.scope === 'app' ? 'app' : 'blog';
  if (!params.themeId) return <ThemeForm scope={scope} start={blankTheme(scope, params.startFrom)} />;
  return (
    <Screen>
      <Header title={t('themes.edit')} closes onBack={navigation.goBack} />
      <Loaded query={mine} skeleton={[200, 48, 160]}>
        {() => <EmptyState icon={DoorClosed} text={t('errors.notFound')} />}
      </Loaded>
    </Screen>
  );
}
