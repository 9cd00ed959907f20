import { pollsApi, type NewPoll, type Poll } from '@porchlight/common/contracts/polls';
import { DAY } from '@porchlight/common/durations';
import type { Person } from './person';

/** Read once, so that a test which runs through midnight keeps its days. */
const startedAt = Date.now();

/** An option at 18:00 UTC, some days from today. */
export const optionIn = (days: number, place = "Kai's place") => ({
  start: `${new Date(startedAt + days * DAY).toISOString().slice(0, 10)}T18:00:00.000Z`,
  durationMin: 180,
  place,
});

export function startPoll(creator: Person, groupId: string, fields: Partial<NewPoll> = {}) {
  const options = [optionIn(8), optionIn(9, 'The corner café')];
  return creator.call(pollsApi.create, { body: { groupId, title: 'Board game night', options, ...fields } });
}

export const confirmFirstOption = (owner: Person, { id, options }: Poll) =>
  owner.call(pollsApi.confirm, { params: { id }, body: { optionId: options[0]!.id } });
