import type { OptionTime } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import { useEntriesOn } from '../../services/calendar';
import { useOpenOptions } from '../../services/polls';
import { dayRangeOf, daysIn } from '../../utils/days';

export type Schedule = ReturnType<typeof useEntriesOn>;

export const daysOfOption = (option: OptionTime): string[] => daysIn(dayRangeOf(spanOfOption(option)));

export const isChecked = (option: OptionTime, { knownDays }: Schedule): boolean =>
  daysOfOption(option).every((day) => knownDays.has(day));

/** My own calendar on the days of these options. It never leaves this device. */
export function useMySchedule(options: OptionTime[]): Schedule {
  const { entries, knownDays } = useEntriesOn(options.flatMap(daysOfOption));
  return { entries: entries.filter(({ kind }) => kind !== 'birthday'), knownDays };
}

/** Keeps the days of open polls on the device, so that clashes show offline too. */
export function useOpenPollDaysKept(): void {
  useMySchedule(useOpenOptions().data ?? []);
}
