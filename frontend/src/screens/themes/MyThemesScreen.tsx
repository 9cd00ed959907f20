import { themeScope, type Theme } from '@porchlight/common/contracts/themes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { offerPremium } from '../../features/paywall/offerPremium';
import { NewThemeTile } from '../../features/themePicker/NewThemeTile';
import { ThemeTile } from '../../features/themePicker/ThemeTile';
import { TileGrid } from '../../features/themePicker/TileGrid';
import { useThemeEditor } from '../../features/themePicker/useThemeEditor';
import { useMe } from '../../services/me';
import { useMyThemes } from '../../services/themes';
import type { ScreenProps } from '../../utils/routes';

export function MyThemesScreen({ navigation }: ScreenProps<'MyThemes'>): ReactNode {
  const { t } = useWords();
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
              <Banner glyph={Sparkles} text={t('themes.freeLimit')} onPress={() => offerPremium('themes')} />
            )}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
