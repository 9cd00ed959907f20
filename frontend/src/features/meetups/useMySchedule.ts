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
export const useMySchedule = (options: OptionTime[]): Schedule => useEntriesOn(options.flatMap(daysOfOption));

/** Keeps the days of open polls on the device, so that clashes show offline too. */
export function useOpenPollDaysKept(): void {
  useMySchedule(useOpenOptions().data ?? []);
}
