import type { Entry } from '@porchlight/common/contracts/calendar';
import type { DraftLink } from '../../services/drafts';
import { dayOf } from '../../utils/dates';
import type { EntryParams } from '../../utils/routes';

export const linkTo = ({ title, start }: Pick<Entry, 'title' | 'start'>, name: EntryParams): DraftLink => ({
  ...name,
  title,
  date: dayOf(start),
});
