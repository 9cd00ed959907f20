import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { InlineError } from '../../components/InlineError';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useDevice } from '../../contexts/device';
import { useWords } from '../../contexts/words';
import { toggled, useCalendarChoice } from '../../services/calendarChoices';
import { useAskForAccess, useCalendarAccess, usePhoneCalendars } from '../../services/deviceCalendar/access';
import { ColourDot } from '../calendarEntries/ColourDot';
import { AccessOffBanner } from './AccessOffBanner';

export function PhoneCalendarsCard(): ReactNode {
  const { t } = useWords();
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
        <SwitchRow glyph={Smartphone} label={t('calendar.phone.show')} on={on} onChange={turn} />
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
