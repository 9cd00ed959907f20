import type { Poll, PollChanges } from '@porchlight/common/contracts/polls';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '../../../features/forms/useAppForm';
import { useDiscardGuard } from '../../../features/forms/useDiscardGuard';
import { useRecordForm } from '../../../features/forms/useRecordForm';
import { fetchPoll, useConfirmPoll, useCreatePoll, useUpdatePoll } from '../../../services/polls';
import { deviceZone } from '../../../utils/dates';
import { codeOf } from '../../../utils/errors';
import type { TimeSlot } from '../../../utils/routes';
import { confirmClearing, confirmReplacing } from './editWarnings';
import {
  optionChanges,
  pollFormSchema,
  valuesAt,
  valuesFrom,
  type PollFormValues,
  type PollInput,
} from './pollValues';

export interface PollFormSource {
  groupId: string;
  /** The poll or confirmed meetup being changed. */
  edited?: Poll;
  /** An old poll that a new one starts from. */
  model?: Poll;
  /** The time in the calendar that a new one starts from. */
  slot?: TimeSlot;
  /** The title that goes with the slot. */
  title?: string;
}

type PollForm = AppForm<PollFormValues, PollInput, Poll | undefined>;

interface PollFormHandle extends PollForm {
  current: PollFormValues;
  /** The edited poll with the options that can be changed, apart from those being added here. */
  stored?: Poll;
}

export function usePollForm(
  { groupId, edited, model, slot, title = '' }: PollFormSource,
  onInvalid?: (errors: FieldErrors<PollFormValues>) => void,
): PollFormHandle {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const create = useCreatePoll().mutateAsync;
  const update = useUpdatePoll().mutateAsync;
  const confirmPoll = useConfirmPoll().mutateAsync;
  const [initial] = useState(() =>
    slot ? { ...valuesAt(slot, randomUUID()), title } : valuesFrom(edited ?? model),
  );
  const [editId] = useState(randomUUID);
  const [revision, setRevision] = useState(edited?.revision ?? 0);
  const values = edited ? { ...valuesFrom(edited, edited.deadline), usual: initial.usual } : initial;
  // After a lost reply, the poll comes back with options that are still being worked on here.
  const [sentIds, setSentIds] = useState<string[]>([]);
  const stored = edited && {
    ...edited,
    options: edited.options.filter(
      ({ id }) => id === (edited.confirmedOptionId ?? id) && !sentIds.includes(id),
    ),
  };

  const updateOrAsk = (id: string, changes: PollChanges): Promise<Poll | undefined> =>
    update({ ...changes, id, editId, zone: deviceZone() }).catch(async (error: unknown) => {
      if (codeOf(error) !== 'pollChanged') throw error;
      const latest = await fetchPoll(id);
      if (!(await confirmReplacing(latest, changes, t))) return undefined;
      const ids = latest.options.map((option) => option.id);
      return updateOrAsk(id, {
        ...changes,
        revision: latest.revision,
        changeOptions: changes.changeOptions?.filter((option) => ids.includes(option.id)),
        removeOptions: changes.removeOptions?.filter((removedId) => ids.includes(removedId)),
      });
    });

  const mayLeave = useRef(false);
  const recordForm: PollForm = useRecordForm({
    schema: pollFormSchema(stored),
    values,
    edited,
    create: ({ edits: _edits, ...input }, id) => create({ ...input, id, groupId, zone: deviceZone() }),
    async update(poll, { title, note, deadline }, { values: input, unanswered }) {
      if (!(await confirmClearing(poll, input.edits, t))) return undefined;
      setSentIds((ids) => [...ids, ...input.options.map((option) => option.id)]);
      const sent = unanswered.flatMap((earlier) => earlier.options);
      const latest = sent.length > 0 ? await fetchPoll(poll.id) : poll;
      const saved = await updateOrAsk(poll.id, {
        title,
        note,
        deadline,
        revision,
        ...optionChanges(latest, sent, input),
      });
      // A lost try may have started a poll where the date is now being set.
      const optionId = input.confirmed && saved?.state === 'open' && saved.options[0]?.id;
      return optionId ? confirmPoll({ id: saved.id, revision: saved.revision, optionId }) : saved;
    },
    onInvalid,
    onSaved({ id: pollId }) {
      mayLeave.current = true;
      navigation.dispatch(StackActions[edited ? 'popTo' : 'replace']('Poll', { groupId, pollId }));
    },
  });
  const current = useWatch({ control: recordForm.form.control }) as PollFormValues;
  const isChanged = !isEqual(current, values);
  // An edit begins with my first change. Until then, the form shows what others do.
  if (edited && edited.revision > revision && !isChanged && recordForm.write.isIdle)
    setRevision(edited.revision);
  useDiscardGuard(isChanged, mayLeave);
  return { ...recordForm, current, stored };
}
