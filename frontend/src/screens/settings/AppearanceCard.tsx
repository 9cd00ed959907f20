import type { UserChanges } from '@porchlight/common/contracts/me';
import { languageNames, languages, nearestLanguage } from '@porchlight/common/locales/languages';
import { builtInThemes } from '@porchlight/common/themes/readyMade';
import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/InlineError';
import { MenuSheet } from '../../components/MenuSheet';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { useWords } from '../../contexts/words';
import { SYSTEM_THEME_ID, systemTheme } from '../../features/themePicker/systemTheme';
import { ThemePickerSheet } from '../../features/themePicker/ThemePickerSheet';
import { useMeAsChanged, useUpdateMe } from '../../services/me';
import { useMyThemes } from '../../services/themes';
import { space } from '../../theme/scales';

export function AppearanceCard(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const me = useMeAsChanged();
  const mine = useMyThemes().data ?? [];
  const update = useUpdateMe();
  const [picking, setPicking] = useState<'language' | 'theme'>();
  const close = (): void => setPicking(undefined);
  const change = (changes: UserChanges): void => update.mutate(changes, { onError: close });

  const language = nearestLanguage(me?.language ?? '');
  const theme =
    [...builtInThemes('app', t), ...mine].find(({ id }) => id === me?.appThemeId) ?? systemTheme(t);
  return (
    <View>
      <SettingsCard caption={t('settings.appearance')}>
        <SettingsRow
          glyph={Languages}
          label={t('settings.language')}
          value={languageNames[language]}
          onPress={() => setPicking('language')}
        />
        <SettingsRow
          glyph={SunMoon}
          label={t('themes.pick.app')}
          value={theme.name}
          onPress={() => setPicking('theme')}
        />
        <SettingsRow
          glyph={Palette}
          label={t('themes.mine')}
          value={mine.length ? String(mine.length) : undefined}
          onPress={() => navigate('MyThemes')}
        />
      </SettingsCard>
      <InlineError error={update.error} style={styles.error} />
      <MenuSheet
        open={picking === 'language'}
        onClose={close}
        title={t('settings.language')}
        items={languages.map((each) => ({
          label: languageNames[each],
          chosen: each === language,
          onPress: () => change({ language: each }),
        }))}
      />
      <ThemePickerSheet
        scope="app"
        open={picking === 'theme'}
        chosenId={theme.id}
        onChoose={({ id }) => change({ appThemeId: id === SYSTEM_THEME_ID ? null : id })}
        onClose={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({ error: { marginTop: space.sm } });
