import type { OptionTime } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import { countFree } from '@porchlight/common/rules/freeTimes';
import { useTranslation } from 'react-i18next';
import type { DayNote } from '../../../features/calendar/DottedDay';
import { useGroup } from '../../../services/groups';
import { useBusyTimes } from '../../../services/sharing';
import { useOnline } from '../../../utils/appState';
import { monthOf, useToday } from '../../../utils/days';
import { joinFacts } from '../../../utils/text';
import { firstDayOfOption } from './draftOptions';

export interface FreeCounts {
  members: number;
  /** How many of them share their busy times. Undefined until that is known. */
  sharing?: number;
  isUnavailable: boolean;
  /** Undefined while it is unknown, and where nobody shares. */
  freeAt(option: OptionTime): number | undefined;
  noteOn(option: OptionTime): DayNote | undefined;
}

/** Who is free for options that start on these days. `movedId` is a meetup that does not count, as it is being moved. */
export function useFreeCounts(groupId: string, days: string[], movedId?: string): FreeCounts {
  const { t } = useTranslation();
  const online = useOnline();
  const members = useGroup(groupId).data?.memberCount ?? 0;
  // This month's stay loaded, so that the number who share does not blink as months are turned.
  const months = [...new Set([useToday(), ...days].map(monthOf))];
  const results = useBusyTimes(groupId, members > 1 && online ? months : [], movedId);
  const sharing = results[0]?.data?.length;

  function freeAt(option: OptionTime): number | undefined {
    const busyTimes = results[months.indexOf(monthOf(firstDayOfOption(option)))]?.data;
    return busyTimes?.length ? countFree(busyTimes, spanOfOption(option)) : undefined;
  }

  function noteOn(option: OptionTime): DayNote | undefined {
    const free = freeAt(option);
    if (free === undefined || sharing === undefined) return undefined;
    if (free >= members)
      return { text: t('sharing.free.all'), label: t('sharing.free.everyone'), isStrong: true };
    return {
      text: t('sharing.free.some', { count: free }),
      label: joinFacts(
        t('sharing.free.ofMembers', { free, members }),
        sharing < members && t('sharing.free.unknown', { unknown: members - sharing }),
      ),
      isStrong: free === sharing && free > 1,
    };
  }

  return {
    members,
    sharing,
    isUnavailable: !online || results.some(({ isLoadingError }) => isLoadingError),
    freeAt,
    noteOn,
  };
}
