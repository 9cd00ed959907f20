import type { OptionTime, Poll, PollChanges } from '@porchlight/common/contracts/polls';
import { isSameTime } from '@porchlight/common/rules/polls';
import type { TFunction } from 'i18next';
import { confirm } from '../../../components/feedback';
import { describeOption } from '../../../features/meetups/optionLabels';
import { dateFormats } from '../../../utils/dates';
import { dayInZone } from '../../../utils/days';
import { joinFacts } from '../../../utils/text';
import type { PollInput } from './pollValues';

/** Asks first if these edits would clear anyone's answers. */
export async function confirmClearing(poll: Poll, edits: PollInput['edits'], t: TFunction): Promise<boolean> {
  const subject = poll.confirmedOptionId ? 'attendance' : 'votes';
  const dayThere = ({ day, start }: OptionTime): string => day ?? dayInZone(start, poll.zone);
  const cleared = poll.options.filter((stored) => {
    const edit = edits.find(({ id }) => id === stored.id);
    const edited = { ...stored, ...(edit?.start && { day: null }), ...edit };
    return subject === 'attendance'
      ? Object.keys(poll.attendance).length > 0 && dayThere(edited) !== dayThere(stored)
      : Object.keys(stored.answers).length > 0 && (edit?.isRemoved || !isSameTime(stored, edited));
  });
  if (cleared.length === 0) return true;
  const list = cleared.map((option) => describeOption(option, dateFormats(), t)).join('\n');
  return confirm({
    title: t(`meetups.clearing.${subject}Title`),
    message: t(`meetups.clearing.${subject}Message`, { list }),
    action: t('meetups.clearing.action'),
    cancelLabel: t('general.discard.stay'),
  });
}

/** Shows what someone else has stored in the fields that I changed, and asks whether mine should replace it. */
export function confirmReplacing(latest: Poll, mine: PollChanges, t: TFunction): Promise<boolean> {
  const dates = dateFormats();
  const ids = [...(mine.changeOptions ?? []).map(({ id }) => id), ...(mine.removeOptions ?? [])];
  const deadline = latest.deadline ? dates.when(latest.deadline) : t('meetups.conflict.noDeadline');
  const stored = [
    mine.title !== undefined && latest.title,
    ...ids.map((id) => {
      const option = latest.options.find((other) => other.id === id);
      return option
        ? joinFacts(describeOption(option, dates, t), option.place)
        : t('meetups.conflict.removed');
    }),
    mine.deadline !== undefined && deadline,
    mine.note !== undefined && (latest.note || t('meetups.conflict.noNotes')),
  ];
  return confirm({
    title: t('meetups.conflict.title'),
    message: t('meetups.conflict.message'),
    quote: stored.filter(Boolean).join('\n'),
    action: t('meetups.conflict.action'),
    cancelLabel: t('general.discard.stay'),
  });
}
