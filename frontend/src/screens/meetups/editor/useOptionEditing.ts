import { pollLimits, type Poll } from '@porchlight/common/contracts/polls';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback';
import { useNow } from '../../../utils/serverClock';
import { settingOf, withEdit, type DraftOption, type Setting } from './draftOptions';
import { checkOptions, type CheckedOption, type PollFormValues, type PollInput } from './pollValues';

export interface OptionEditing {
  /** Those that the poll keeps, then those being added. */
  all: CheckedOption[];
  /** The one whose fields show. */
  openId?: string;
  open(id: string | undefined): void;
  settingOf(option: CheckedOption): Setting;
  /** What keeps an option from following the usual setting. */
  adjustmentsOf(option: CheckedOption): Partial<Setting>;
  changeUsual(changes: Partial<Setting>): void;
  /** Gives the new option's id, unless the poll is full. */
  add(draft: Omit<DraftOption, 'id'>): string | undefined;
  /** Adds those that are not picked yet, from the first on, while there is room. */
  addDays(days: string[]): void;
  toggleDay(day: string): void;
  change(options: CheckedOption[], changes: Partial<DraftOption>): void;
  remove(option: CheckedOption): void;
}

export function useOptionEditing(
  control: Control<PollFormValues, unknown, PollInput>,
  values: PollFormValues,
  poll: Poll | undefined,
): OptionEditing {
  const { t } = useTranslation();
  const setDrafts = useController({ control, name: 'options' }).field.onChange;
  const setEdits = useController({ control, name: 'edits' }).field.onChange;
  const setUsual = useController({ control, name: 'usual' }).field.onChange;
  const [openId, open] = useState(poll?.options.length === 1 ? poll.options[0]?.id : undefined);
  const { options: drafts, edits, usual } = values;
  const all = checkOptions(values, poll, useNow());

  const adjustmentsOf = ({ option, stored }: CheckedOption): Partial<Setting> => ({
    ...(stored && settingOf(stored)),
    ...[...drafts, ...edits].find(({ id }) => id === option.id),
  });

  function add(...wanted: Omit<DraftOption, 'id'>[]): string | undefined {
    const room = Math.max(0, pollLimits.options - all.length);
    if (wanted.length > room) showToast(t('errors.pollFull', { limit: pollLimits.options }));
    const added = wanted.slice(0, room).map((draft) => ({ ...draft, id: randomUUID() }));
    if (added.length > 0) setDrafts([...drafts, ...added].sort((a, b) => a.day.localeCompare(b.day)));
    return added[0]?.id;
  }

  return {
    all,
    openId,
    open,
    add,
    addDays: (days) =>
      add(...days.flatMap((day) => (drafts.some((draft) => draft.day === day) ? [] : { day }))),
    adjustmentsOf,
    settingOf: (option) => ({ ...usual, ...adjustmentsOf(option) }),
    changeUsual: (changes) => setUsual({ ...usual, ...changes }),
    toggleDay(day) {
      const others = drafts.filter((draft) => draft.day !== day);
      if (others.length < drafts.length) setDrafts(others);
      else add({ day });
    },
    change(options, changes) {
      const isChanged = ({ id }: DraftOption): boolean => options.some(({ option }) => option.id === id);
      setDrafts(drafts.map((draft) => (isChanged(draft) ? { ...draft, ...changes } : draft)));
      setEdits(
        options.reduce(
          (next, { stored }) => (stored ? withEdit(next, { ...changes, id: stored.id }) : next),
          edits,
        ),
      );
    },
    remove({ option: { id }, stored }) {
      if (stored) setEdits(withEdit(edits, { id, isRemoved: true }));
      else setDrafts(drafts.filter((draft) => draft.id !== id));
    },
  };
}
