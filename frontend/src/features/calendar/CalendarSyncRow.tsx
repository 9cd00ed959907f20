import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { useDevice } from '../../contexts/device';
import { themedStyles } from '../../contexts/palette';
import { useAskForAccess, useCalendarAccess } from '../../services/deviceCalendar/access';
import { useMeAsChanged, useUpdateMe } from '../../services/me';
import { space } from '../../theme/scales';

/** The account's sync switch and, where the device has a calendar, whether we may use it. */
export function CalendarSyncRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { calendar } = useDevice();
  const on = !!useMeAsChanged()?.calendarSync;
  const update = useUpdateMe();
  const access = useCalendarAccess();
  const ask = useAskForAccess();
  return (
    <>
      <SwitchRow
        icon={CalendarSync}
        label={t('calendar.sync.label')}
        detail={t(calendar ? 'calendar.sync.detail' : 'calendar.sync.detailElsewhere')}
        on={on}
        onChange={(calendarSync) => update.mutate({ calendarSync })}
      />
      <InlineError error={update.error ?? ask.error} style={styles.error} />
      {on && access && (
        <View style={styles.access}>
          <SettingsRow
            icon={CalendarCheck}
            label={t('calendar.access.row')}
            value={t(`calendar.access.${access}`)}
            onPress={() => (access === 'unasked' ? ask.mutate() : calendar?.openSettings())}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  error: { margin: space.sm, marginTop: 0 },
  access: { borderTopWidth: 1, borderColor: palette.hairline },
}));
