import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { useDevice } from '../../contexts/device';
import { usePalette } from '../../contexts/palette';
import { useAskForAccess, useCalendarAccess, usePhoneCalendars } from '../../services/deviceCalendar/access';
import { toggled, useCalendarChoice } from '../../services/stores/calendarChoices';
import { entryInks } from '../../theme/entryInks';
import { radius } from '../../theme/scales';
import { AccessOffBanner } from './CalendarAccessBanner';

/** A group's or calendar's colour, in the place of a row's icon. */
function ColourDot({ colour }: { colour: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: entryInks(usePalette(), colour).mark }]} />;
}

export function PhoneCalendarsCard(): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useDevice();
  const [on, setOn] = useCalendarChoice('showsPhoneCalendars');
  const [hidden, setHidden] = useCalendarChoice('hiddenPhoneCalendars');
  const access = useCalendarAccess();
  const ask = useAskForAccess();
  const calendars = usePhoneCalendars();
  if (!calendar) return null;

  function turn(wanted: boolean): void {
    setOn(wanted);
    if (wanted) ask.mutate();
  }

  const listed = on ? calendars.data : undefined;
  return (
    <>
      <SettingsCard caption={t('calendar.phone.caption')} footnote={t('calendar.phone.footnote')}>
        <SwitchRow icon={Smartphone} label={t('calendar.phone.show')} on={on} onChange={turn} />
        {listed?.length === 0 && <SettingsRow label={t('calendar.phone.none')} />}
        {listed?.map(({ id, title, account, colour }) => (
          <SwitchRow
            key={id}
            leading={<ColourDot colour={colour} />}
            label={title}
            detail={account === title ? undefined : account}
            on={!hidden.includes(id)}
            onChange={() => setHidden(toggled(hidden, id))}
          />
        ))}
      </SettingsCard>
      {on && access === 'denied' && <AccessOffBanner text={t('calendar.phone.needsAccess')} />}
      {on && <InlineError error={ask.error ?? calendars.error} />}
    </>
  );
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, margin: 3, borderRadius: radius.pill } });
