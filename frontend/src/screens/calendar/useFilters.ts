import { useCalendarChoice } from '../../services/stores/calendarChoices';
import type { ShownEntry } from '../../utils/shownEntry';

/** Tells whether an entry's chip is on. */
export function useFilters(): (entry: ShownEntry) => boolean {
  const [hidden] = useCalendarChoice('hiddenSources');
  return ({ groupId, kind }) => !hidden.includes(groupId ?? kind);
}
