import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { chatApi } from '@porchlight/common/contracts/chat';
import { pollsApi, type Answer, type Poll } from '@porchlight/common/contracts/polls';
import { unpackOutbox, type Unsent } from '@porchlight/frontend/src/services/outbox/format';
import { Outbox, type OutboxStorage } from '@porchlight/frontend/src/services/outbox/Outbox';
import { LiveSocket } from '@porchlight/frontend/src/services/socket/LiveSocket';
import { Backoff } from '@porchlight/frontend/src/utils/Backoff';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startPoll } from '../support/polls';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo');
const group = await mo.gather('Lake crew');

function memoryStorage(text: string | null = null): OutboxStorage {
  return { read: async () => text, write: async (next) => void (text = next) };
}

const about = ({ id, title }: Poll) => ({
  id: randomUUID(),
  groupId: group.id,
  pollId: id,
  pollTitle: title,
  madeAt: new Date().toISOString(),
});
const message = (poll: Poll, text: string): Unsent => ({ ...about(poll), kind: 'message', text });
const vote = (poll: Poll, answer: Answer): Unsent => ({
  ...about(poll),
  kind: 'vote',
  optionId: poll.options[0].id,
  answer,
});
const chatOf = async ({ id }: Poll) =>
  (await mo.call(chatApi.list, { params: { id }, query: {} })).items.map(({ text }) => text).reverse();
const left = async (storage: OutboxStorage) => unpackOutbox(await storage.read());

/** The app's own outbox and socket, with short waits. */
function runApp(storage: OutboxStorage, url = server.url) {
  const outbox = new Outbox(storage, new Backoff(50));
  const socket = new LiveSocket(
    {
      open: () =>
        new WebSocket(`${url}/realtime`, { headers: { authorization: `Bearer ${mo.token}` } }).on(
          'error',
          () => undefined,
        ) as never,
      onFrame: ({ type }) => type === 'hello' && outbox.flush(),
      onSilent() {},
      onRejected() {},
    },
    { pingAfter: 500, answerWithin: 500, maxRetryDelay: 50 },
  );
  const stop = outbox.start(async (item) => {
    if (item.kind === 'message') {
      const receipt = await socket.sendChat({ ...item, type: 'chat:send', clientId: item.id });
      if (!receipt) return 'tryLater';
      return receipt.type === 'chat:ack' ? 'delivered' : { refusal: receipt.error.code };
    }
    const response = await mo.at(url).fetch(`/polls/${item.pollId}/vote`, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...item, votedAt: item.madeAt }),
      signal: AbortSignal.timeout(500),
    });
    const { error } = await response.json();
    return error ? { refusal: error.code } : 'delivered';
  });
  socket.wake();
  const kill = () => {
    stop();
    socket.stop();
  };
  onTestFinished(kill);
  return { outbox, kill };
}

/** A link to the server that, by the dice, cuts a connection or lets it go silent at any packet, either way. */
async function badLink(dice: number[]) {
  const errors = { cut: 0, silenced: 0 };
  const ends = new Set<Socket>();
  const proxy = createServer((near) => {
    const far = connect(Number(new URL(server.url).port), '127.0.0.1');
    let isSilent = false;
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      ends.add(from);
      from.on('error', () => undefined).on('close', () => to.destroy());
      from.on('data', (packet) => {
        if (isSilent) return;
        const roll = dice.pop() ?? 100;
        if (roll >= 14) return void to.write(packet);
        isSilent = roll < 2;
        errors[isSilent ? 'silenced' : 'cut'] += 1;
        if (!isSilent) from.destroy();
      });
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    ends.forEach((end) => end.destroy());
  });
  return { faults: errors, url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` };
}

test('over a link that fails at random, with the app killed now and then, nothing is lost, doubled or reordered', async () => {
  const roll = (seed: number, numRuns: number) => fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns });
  const polls = [await startPoll(mo, group.id), await startPoll(mo, group.id)];
  const expected = polls.map(() => ({ texts: [] as string[], answer: undefined as Answer | undefined }));
  const { url, faults: errors } = await badLink(roll(2027, 1500));
  const storage = memoryStorage();
  let app = runApp(storage, url);

  for (const [step, dice] of roll(6, 90).entries()) {
    const [poll, wanted] = [polls[step % 2], expected[step % 2]];
    if (dice < 10) {
      app.kill();
      app = runApp(storage, url);
    } else if (dice < 35) {
      await app.outbox.add(vote(poll, (wanted.answer = (['yes', 'maybe', 'no'] as const)[dice % 3])));
    } else {
      wanted.texts.push(String(step));
      await app.outbox.add(message(poll, String(step)));
    }
    await pause(2 + (dice % 20));
  }

  await expect.poll(() => left(storage), { timeout: 80_000 }).toEqual([]);
  for (const [index, poll] of polls.entries()) {
    const { options } = await mo.call(pollsApi.get, { params: { id: poll.id } });
    expect({ texts: await chatOf(poll), answer: options[0].answers[mo.id] }).toEqual(expected[index]);
  }
  expect(errors.cut).toBeGreaterThan(10);
  expect(errors.silenced).toBeGreaterThan(0);
});

test('two tabs that write at the same moment lose nothing, and each message arrives once', async () => {
  const poll = await startPoll(mo, group.id);
  const storage = memoryStorage();
  const tabs = { a: runApp(storage).outbox, b: runApp(storage).outbox };
  for (const number of [1, 2, 3])
    await Promise.all(Object.entries(tabs).map(([name, tab]) => tab.add(message(poll, name + number))));
  await expect.poll(() => Object.values(tabs).flatMap((tab) => tab.items.getState())).toEqual([]);
  const texts = await chatOf(poll);
  expect(texts.filter((text) => text.startsWith('a'))).toEqual(['a1', 'a2', 'a3']);
  expect(texts.filter((text) => text.startsWith('b'))).toEqual(['b1', 'b2', 'b3']);
});

test('what the server refuses is kept with its reason, and blocks nothing behind it', async () => {
  const poll = await startPoll(mo, group.id);
  await mo.call(pollsApi.cancel, { params: { id: poll.id } });
  const items = [
    vote(poll, 'yes'),
    message({ ...poll, id: randomUUID() }, 'Too late'),
    message(poll, 'Next time'),
  ];
  const storage = memoryStorage(JSON.stringify({ version: 1, items }));
  runApp(storage);
  await expect
    .poll(() => left(storage))
    .toEqual([
      { ...items[0], refusal: 'votingClosed' },
      { ...items[1], refusal: 'notFound' },
    ]);
  expect(await chatOf(poll)).toEqual(['Next time']);
});

test("a full device still sends, and a newer release's outbox is not written over", async () => {
  const poll = await startPoll(mo, group.id);
  const full = { ...memoryStorage(), write: () => Promise.reject(new Error('No room')) };
  const newer = memoryStorage('{"version":3,"items":[]}');
  for (const storage of [full, newer])
    expect(await runApp(storage).outbox.add(message(poll, 'Hello'))).toBe(false);
  await expect.poll(() => chatOf(poll)).toEqual(['Hello', 'Hello']);
  expect(await newer.read()).toBe('{"version":3,"items":[]}');
});
