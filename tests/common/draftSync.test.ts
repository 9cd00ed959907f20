import { nextStep } from '@porchlight/frontend/src/services/draftSync/nextStep';
import { expect, test } from 'vitest';

const wroteA = { agreed: 'a', sent: ['a'] };
const pulledB = { agreed: 'b', sent: [] };
const lostReplyToB = { agreed: 'a', sent: ['a', 'b'] };
const never = { sent: [] };
const at = (digest: string, basedOn?: string) => ({ digest, basedOn });
const endedAt = (digest: string) => ({ digest, hasEnded: true });

test.each([
  ['a draft from before syncing goes up', never, at('a'), undefined, 'push'],
  ['a draft that a restored server lacks goes up again', wroteA, at('a'), undefined, 'push'],
  ["another device's draft comes down", never, undefined, at('a'), 'pull'],
  ['a draft that only vanished from the device comes back', wroteA, undefined, at('a'), 'pull'],
  ['my change replaces my own version', wroteA, at('b'), at('a'), 'push'],
  ['my change replaces the version that it was written on', pulledB, at('c', 'b'), at('b'), 'push'],
  ['an untouched draft follows the other device', wroteA, at('a'), at('b'), 'pull'],
  [
    'a restored server does not turn a draft back',
    pulledB,
    at('b', 'b'),
    { digest: 'a', isOlder: true },
    'keepBoth',
  ],
  ['changes on two devices are both kept', wroteA, at('c'), at('b'), 'keepBoth'],
  ['an editor that missed the other version does not write over it', pulledB, at('c'), at('b'), 'keepBoth'],
  ['a lost reply needs no second write', lostReplyToB, at('b'), at('b'), 'agree'],
  ['typing on after a lost reply is no conflict', lostReplyToB, at('c'), at('b'), 'push'],
  ['undoing after a lost reply stays undone', lostReplyToB, at('a'), at('b'), 'push'],
  [
    'a draft that ended elsewhere goes, even from a device that was behind',
    wroteA,
    at('a'),
    endedAt('b'),
    'deleteHere',
  ],
  ['it goes after a lost reply too', lostReplyToB, at('b'), endedAt('b'), 'deleteHere'],
  ['words that the other device never saw outlive its discard', wroteA, at('c'), endedAt('a'), 'renew'],
  ['emptying a draft and undoing that keeps it', { sent: ['a'] }, at('a'), endedAt('a'), 'renew'],
])('%s', (_, record, local, remote, step) => {
  expect(nextStep({ record, local, remote })).toBe(step);
});

test.each([
  ['ends the version that I had', wroteA, at('a'), 'deleteThere'],
  ['ends one whose reply was lost', lostReplyToB, at('b'), 'deleteThere'],
  ['spares what another device wrote since', wroteA, at('c'), 'pull'],
  ['asks nothing of a server that never had it', never, undefined, 'forget'],
])('discarding %s', (_, record, remote, step) => {
  expect(nextStep({ record, remote, wasDeleted: true })).toBe(step);
});
