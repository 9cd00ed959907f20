import { themeScope, type Theme } from '@porchlight/common/contracts/themes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { openPaywall } from '../../features/premium/openPaywall';
import { NewThemeTile, ThemeTile, TileGrid } from '../../features/themes/ThemeTile';
import { useThemeEditor } from '../../features/themes/useThemeEditor';
import { useMe } from '../../services/me';
import { useMyThemes } from '../../services/themes';
import type { ScreenProps } from '../../utils/routes';

export function MyThemesScreen({ navigation }: ScreenProps<'MyThemes'>): ReactNode {
  const { t } = useTranslation();
  const mine = useMyThemes();
  const isPremium = useMe().data?.isPremium;
  const openEditor = useThemeEditor();
  const edit = ({ scope, id }: Theme): void => void openEditor({ scope, themeId: id });
  return (
    <Screen>
      <Header title={t('themes.mine')} onBack={navigation.goBack} />
      <Loaded query={mine} skeleton={[44, 140, 140]}>
        {(themes) => (
          <ScrollBody>
            <Text tone="muted">{t('themes.intro')}</Text>
            {themeScope.options.map((scope) => (
              <TileGrid key={scope} caption={t(`themes.for.${scope}`)}>
                <NewThemeTile onPress={() => openEditor({ scope })} />
                {themes.map(
                  (theme) =>
                    theme.scope === scope && <ThemeTile key={theme.id} theme={theme} onPress={edit} />,
                )}
              </TileGrid>
            ))}
            {!isPremium && (
              <Banner icon={Sparkles} text={t('themes.freeLimit')} onPress={() => openPaywall('themes')} />
            )}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
