import type { UserChanges } from '@porchlight/common/contracts/me';
import { languageNames, languages, nearestLanguage } from '@porchlight/common/locales/languages';
import { builtInThemes } from '@porchlight/common/themes/builtIn';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Palette from 'lucide-react-native/icons/palette';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { showToast } from '../../components/feedback';
import { Header } from '../../components/Header';
import { Lantern } from '../../components/Lantern';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen, ScrollBody } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { Billing } from '../../device/billing';
import { ExportMyDataRow } from '../../features/account/ExportRow';
import { HomeScreenCard } from '../../features/account/HomeScreenHint';
import { LegalLinks } from '../../features/account/LegalLinks';
import { useSignOut } from '../../features/account/useSignOut';
import { CalendarSyncRow } from '../../features/calendar/CalendarSyncRow';
import { RecentlyDeletedRow } from '../../features/calendar/RecentlyDeletedRow';
import { Bell } from '../../features/notifications/Bell';
import { openPaywall } from '../../features/premium/openPaywall';
import { usePremiumSummary } from '../../features/premium/Paywall';
import { BirthdayRow } from '../../features/sharing/BirthdayRow';
import { SYSTEM_THEME_ID, systemTheme } from '../../features/themes/appThemeStore';
import { ThemePickerSheet } from '../../features/themes/ThemePickerSheet';
import { useMeAsChanged, useUpdateMe } from '../../services/me';
import { useBilling, usePremiumStatus, useStoreAction } from '../../services/premium';
import { useMyThemes } from '../../services/themes';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import { describeError } from '../../utils/errors';
import { MyProfile } from './MyProfile';

function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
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
          icon={Languages}
          label={t('settings.language')}
          value={languageNames[language]}
          onPress={() => setPicking('language')}
        />
        <SettingsRow
          icon={SunMoon}
          label={t('themes.pick.app')}
          value={theme.name}
          onPress={() => setPicking('theme')}
        />
        <SettingsRow
          icon={Palette}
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

function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const signOut = useSignOut();
  return (
    <SettingsCard caption={t('settings.account')}>
      <SettingsRow
        icon={LogOut}
        label={t('settings.signOut')}
        trailing={null}
        onPress={() => signOut('here')}
      />
      <SettingsRow
        icon={MonitorSmartphone}
        label={t('settings.signOutEverywhere')}
        trailing={null}
        onPress={() => signOut('everywhere')}
      />
      <SettingsRow icon={Trash} label={t('account.title')} danger onPress={() => navigate('DeleteAccount')} />
    </SettingsCard>
  );
}

function RestoreRow({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const store = useStoreAction(billing);
  const restore = (): void =>
    store.mutate('restore', {
      onSettled: (_, error) => showToast(error ? describeError(error) : t('premium.restored')),
    });
  return (
    <SettingsRow
      icon={RotateCcw}
      label={t('premium.restore')}
      disabled={!online || store.isPending}
      trailing={store.isPending ? <Spinner /> : null}
      onPress={restore}
    />
  );
}

function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const billing = useBilling();
  const status = usePremiumStatus().data;
  const { name, term } = usePremiumSummary(status);
  return (
    <SettingsCard
      caption={t('settings.subscription')}
      footnote={status?.renews ? t('settings.cancelInStore') : undefined}
    >
      <SettingsRow icon={Sparkles} label={name} detail={term} onPress={() => openPaywall('settings')} />
      {billing && <RestoreRow billing={billing} />}
    </SettingsCard>
  );
}

function VersionFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Lantern size={36} />
      <Text variant="meta">
        {t('general.appName')} {Constants.expoConfig?.version}
      </Text>
      <LegalLinks />
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen>
      <Header title={t('general.tabs.settings')}>
        <Bell />
      </Header>
      <ScrollBody gap={space.lg}>
        <MyProfile />
        <SettingsCard caption={t('settings.inGroups')}>
          <SettingsRow
            icon={UsersRound}
            label={t('settings.profiles')}
            onPress={() => navigate('Profiles')}
          />
          <BirthdayRow />
          <SettingsRow
            icon={BellRing}
            label={t('settings.notifications')}
            onPress={() => navigate('NotificationSettings')}
          />
          <SettingsRow
            icon={Ban}
            label={t('safety.blocked.title')}
            onPress={() => navigate('BlockedPeople')}
          />
        </SettingsCard>
        <AppearanceCard />
        <HomeScreenCard />
        <SettingsCard caption={t('general.tabs.calendar')}>
          <CalendarSyncRow />
          <SettingsRow
            icon={CalendarPlus}
            label={t('settings.otherCalendars')}
            onPress={() => navigate('OtherCalendars')}
          />
          <RecentlyDeletedRow />
        </SettingsCard>
        <SubscriptionCard />
        <SettingsCard caption={t('settings.yourData')}>
          <SettingsRow
            icon={BookOpen}
            label={t('exporting.blog.pick')}
            detail={t('exporting.blog.detail')}
            onPress={() => navigate('ExportBlogs')}
          />
          <ExportMyDataRow />
        </SettingsCard>
        <AccountCard />
        <VersionFooter />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: space.xs },
  error: { marginTop: space.sm },
});
