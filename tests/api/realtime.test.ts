import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { memberships } from '@porchlight/backend/models/groups';
import { sessions } from '@porchlight/backend/models/signIn';
import { HEARTBEAT_INTERVAL } from '@porchlight/backend/realtime/heartbeat';
import { announce, announcing } from '@porchlight/backend/services/announce';
import { chatApi } from '@porchlight/common/contracts/chat';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { closeCodes, realtimeProtocol } from '@porchlight/common/contracts/realtime';
import { DAY } from '@porchlight/common/durations';
import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startPoll } from '../support/polls';
import { startTestServer } from '../support/server';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const { DATABASE_URL } = server.context.settings;
const second = await serverPerFile({ settings: { DATABASE_URL } });
afterEach(() => void (server.clock.offset = 0));

async function meet() {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await mo.gather('Lake crew', ana);
  const poll = await startPoll(mo, group.id);
  const params = { id: poll.id };
  return {
    mo,
    ana,
    group,
    poll,
    params,
    chat: (text: unknown, clientId = randomUUID()) => ({
      type: 'chat:send',
      pollId: poll.id,
      clientId,
      text,
    }),
    say: (text: string, person = mo) => person.call(chatApi.send, { params, body: { text } }),
    history: (query = {}) => mo.call(chatApi.list, { params, query }),
  };
}

const numbers = (count: number) => Array.from({ length: count }, (_, index) => String(index));
const textsOf = ({ items }: { items: { text: string }[] }) => items.map(({ text }) => text).reverse();

describe('chat', () => {
  test('the longest message is acknowledged, and reaches a member on another server whole', async () => {
    const { mo, ana, chat } = await meet();
    const [mine, theirs] = [await mo.socket(), await ana.at(second.url).socket()];
    const frame = chat('🏕'.repeat(2000));
    mine.send(frame);
    const { clientId, message } = await mine.next('chat:ack');
    expect([clientId, message.text, message.author?.nickname]).toEqual([frame.clientId, frame.text, 'Mo']);
    expect((await theirs.next('chat:new')).message).toEqual(message);
  });

  test('a message resent after a lost ack is saved once, and the same text typed again is a second one', async () => {
    const { mo, ana, chat, history } = await meet();
    const [dropped, theirs] = [await mo.socket(), await ana.socket()];
    const frame = chat('On my way');
    dropped.ws.pause();
    dropped.send(frame);
    await theirs.next('chat:new');
    dropped.ws.terminate();

    const mine = await mo.at(second.url).socket();
    const again = chat('On my way');
    [frame, again].forEach(mine.send);
    expect([await mine.next('chat:ack'), await mine.next('chat:ack')]).toMatchObject([
      { clientId: frame.clientId },
      { clientId: again.clientId },
    ]);
    expect((await theirs.next('chat:new')).message.id).toBe(again.clientId);
    expect(textsOf(await history())).toEqual(['On my way', 'On my way']);

    theirs.send(frame);
    expect(await theirs.next('chat:refused')).toMatchObject({ status: 409, error: { code: 'idTaken' } });
  });

  test('members on two servers, writing at once, all see one order', async () => {
    const { mo, ana, chat, history } = await meet();
    const sockets = [await mo.socket(), await ana.at(second.url).socket()];
    for (const number of numbers(25))
      sockets.forEach((socket, writer) => socket.send(chat(`${writer} ${number}`)));
    const heard = await Promise.all(
      sockets.map(async (socket) => {
        const texts = [];
        while (texts.length < 50) texts.push((await socket.next('chat:new')).message.text);
        return texts;
      }),
    );
    const saved = textsOf(await history());
    expect(heard).toEqual([saved, saved]);
    expect(saved.filter((text) => text.startsWith('1'))).toEqual(numbers(25).map((number) => `1 ${number}`));
  });

  test('history pages back from the end, and both ways from a message found by search', async () => {
    const { say, history } = await meet();
    const sent = [];
    for (const text of numbers(130)) sent.push(await say(text));
    const newest = await history();
    expect(textsOf(newest)).toEqual(numbers(130).slice(80));
    expect(textsOf(await history({ cursor: newest.nextCursor }))).toEqual(numbers(80).slice(30));

    const middle = await history({ around: sent[40].id });
    const newer = await history({ cursor: middle.newerCursor });
    const pages = [
      await history({ cursor: middle.nextCursor }),
      middle,
      newer,
      await history({ cursor: newer.newerCursor }),
    ];
    expect(pages.flatMap(textsOf)).toEqual(numbers(130));
    expect([pages[0].nextCursor, pages[3].newerCursor]).toEqual([null, undefined]);
    expect((await history({ cursor: newer.nextCursor })).items[0]).toEqual(middle.items[0]);
    await expect((await meet()).history({ around: sent[40].id })).rejects.toThrow('404');
  });

  test("others' messages are unread until I read them, and the marker never moves back", async () => {
    const { ana, params, say } = await meet();
    const first = await say('One');
    await say('Two');
    const last = await say('Mine', ana);
    const readTo = async (sequence: number) => {
      await ana.call(chatApi.markRead, { params, body: { sequence } });
      return ana.call(pollsApi.get, { params });
    };
    expect(await ana.call(pollsApi.get, { params })).toMatchObject({ readUpTo: null, unreadCount: 2 });
    expect(await readTo(first.sequence)).toMatchObject({ unreadCount: 1 });
    expect(await readTo(Number.MAX_SAFE_INTEGER)).toMatchObject({ readUpTo: last.sequence, unreadCount: 0 });
    expect(await readTo(0)).toMatchObject({ readUpTo: last.sequence, lastSequence: last.sequence });
  });
});

describe('the socket', () => {
  test('carries votes and each change of state, and chat stays open after a cancel', async () => {
    const { mo, ana, poll, params, chat } = await meet();
    const socket = await ana.at(second.url).socket();
    const optionId = poll.options[1].id;
    await mo.call(pollsApi.vote, { params, body: { optionId, answer: 'maybe' } });
    expect(await socket.next('vote:update')).toMatchObject({
      optionId,
      userId: mo.id,
      answer: 'maybe',
      version: 2,
    });
    await mo.call(pollsApi.confirm, { params, body: { optionId } });
    expect(await socket.next('poll:state')).toMatchObject({
      state: 'confirmed',
      poll: { confirmedOptionId: optionId },
    });
    await mo.call(pollsApi.cancel, { params });
    expect((await socket.next('poll:state')).state).toBe('cancelled');
    socket.send(chat('Next time'));
    expect((await socket.next('chat:ack')).message.text).toBe('Next time');
  });

  test('a removed member hears nothing more, and is refused', async () => {
    const { mo, ana, chat, say } = await meet();
    const [mine, theirs] = [await mo.socket(), await ana.socket()];
    await server.db.delete(memberships).where(eq(memberships.userId, ana.id));
    await say('Just us now');
    await mine.next('chat:new');
    theirs.send(chat('Hello?'));
    expect(await theirs.next('chat:refused')).toMatchObject({ status: 404, error: { code: 'notFound' } });
    expect(theirs.frames.filter(({ type }) => type === 'chat:new')).toEqual([]);
  });

  test('a malformed frame is refused, and blocks nothing behind it', async () => {
    const { mo, chat, history } = await meet();
    const socket = await mo.socket();
    for (const text of [
      '',
      '{',
      'null',
      '7',
      '{"type":"other"}',
      '['.repeat(16_000) + ']'.repeat(16_000),
      Buffer.of(255),
    ]) {
      socket.ws.send(text);
      expect((await socket.next('error')).error.code).toMatch(/unreadable|invalid/);
    }
    for (const [text, error] of [
      [' \n', 'required'],
      ['x'.repeat(2001), 'tooLong:2000'],
      ['a\0', 'badCharacters'],
      ['\ud800', 'badCharacters'],
      [1e308, 'badValue'],
    ]) {
      socket.send(chat(text));
      expect((await socket.next('chat:refused')).error.fields).toEqual({ text: error });
    }
    socket.send(chat('Still here'));
    await socket.next('chat:ack');
    expect(textsOf(await history())).toEqual(['Still here']);
    socket.send(chat('x'.repeat(40_000)));
    expect(await socket.closed).toBe(1009);
  });

  test('frames past the rate limit are refused, and a flood is cut off', async () => {
    const strict = await startTestServer({ settings: { DATABASE_URL, WRITES_PER_MINUTE: '3' } });
    onTestFinished(() => strict.stop());
    const { mo, chat, history } = await meet();
    const socket = await mo.at(strict.url).socket();
    for (const text of numbers(4)) socket.send(chat(text));
    expect(await socket.next('chat:refused')).toMatchObject({ status: 429, error: { code: 'tooFast' } });
    for (const text of numbers(50)) socket.send(chat(text));
    expect(await socket.closed).toBe(closeCodes.tooMany);
    expect(textsOf(await history())).toEqual(numbers(3));
  });

  test('a client that stops reading is dropped, instead of filling the memory', async () => {
    const { ana, group, say } = await meet();
    const { id } = await say('🏕'.repeat(2000));
    const before = new Set(server.app.websocketServer.clients);
    const stalled = await ana.socket();
    const serverEnd = [...server.app.websocketServer.clients].find((client) => !before.has(client))!;
    stalled.ws.pause();
    onTestFinished(() => stalled.ws.terminate());
    const news = JSON.stringify({ kind: 'message', to: { groupId: group.id }, id });
    // PostgreSQL drops equal payloads, so each gets its own padding.
    const flood = sql`select ${announcing(sql`${news} || repeat(' ', n)`)} from generate_series(1, 100) n`;
    await expect.poll(() => server.db.execute(flood).then(() => serverEnd.readyState)).toBe(WebSocket.CLOSED);
  });

  test('closes, unheard, once its session has expired or been signed out', async () => {
    const { mo, ana, params } = await meet();
    const [expiring, revoked] = [await ana.socket(), await mo.at(second.url).socket()];
    server.clock.advance(400 * DAY);
    await mo.at(second.url).call(chatApi.send, { params, body: { text: 'Private' } });
    expect(await expiring.closed).toBe(closeCodes.signedOut);
    expect(expiring.frames.filter(({ type }) => type === 'chat:new')).toEqual([]);
    await announce(server.db, { kind: 'signedOut', userId: mo.id });
    expect(await revoked.closed).toBe(closeCodes.signedOut);
  });

  test('the heartbeat drops a silent client and a deleted session, and keeps the rest', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const beating = await startTestServer({ settings: { DATABASE_URL } });
    onTestFinished(async () => {
      await beating.stop();
      vi.useRealTimers();
    });
    const { mo, ana } = await meet();
    const [healthy, deleted] = [await mo.at(beating.url).socket(), await ana.at(beating.url).socket()];
    const silent = new WebSocket(`${beating.url}/realtime`, [realtimeProtocol, mo.token], {
      autoPong: false,
    });
    await once(silent, 'message');
    await server.db.delete(sessions).where(eq(sessions.userId, ana.id));

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
    expect(await deleted.closed).toBe(closeCodes.signedOut);
    healthy.send({ type: 'ping' });
    await healthy.next('pong');
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
    await once(silent, 'close');
    expect(healthy.ws.readyState).toBe(WebSocket.OPEN);
  });

  test('closes when its server may have missed an event, so that the client catches up', async () => {
    const socket = await (await meet()).mo.socket();
    await server.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'porchlight listener' and datname = current_database()`);
    expect(await socket.closed).toBe(closeCodes.tryAgain);
  });
});
