import type { ChildProcess } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createLog } from '@porchlight/backend/log';
import { calendarFilesApi, MAX_IMPORT_BYTES } from '@porchlight/common/contracts/calendarFiles';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { expect, onTestFinished, test } from 'vitest';
import { calendarFile, importFile, vevent } from '../support/calendar';
import { serverPerFile } from './serverPerFile';

const logged: { level: number; err: object }[] = [];
const server = await serverPerFile({
  log: createLog('warn', { write: (line) => void logged.push(JSON.parse(line)) }),
});
const mo = await server.signUp('Mo');
const fair = calendarFile(vevent('SUMMARY:Fair / DTSTART:20270320'));

/** Sends a signal to each of the next readers that the server starts. */
function signalReaders(count: number, signal: NodeJS.Signals) {
  const readers: ChildProcess[] = [];
  const onStart = ({ process: child }) =>
    child.once('spawn', () => readers.length < count && readers.push(child) && child.kill(signal));
  subscribe('child_process', onStart);
  onTestFinished(() => void unsubscribe('child_process', onStart));
  return readers;
}

test("a killed import is the server's fault, and is logged with its signal", async () => {
  signalReaders(1, 'SIGKILL');
  await expect(importFile(mo, fair)).rejects.toThrow(/500 .*serverFault/);
  expect(logged).toMatchObject([{ level: 50, err: { signal: 'SIGKILL' } }]);
});

test('a small file is imported while four slow ones hold every turn, and a small slow one gets a long turn', async () => {
  const busy = await Promise.all(['Ana', 'Ben', 'Cy', 'Di'].map((name) => server.signUp(name)));
  // On a busy machine a new reader can take a whole quick turn to start, so this one is started first.
  let quick: ChildProcess[];
  do {
    quick = signalReaders(1, 'SIGCONT');
    await importFile(busy[0], calendarFile(vevent('SUMMARY:Market / DTSTART:20270313')));
  } while (quick[0].signalCode);
  const stopped = signalReaders(2, 'SIGSTOP');
  const slow = busy.map((person) => importFile(person, fair.padEnd(100_000)));
  await expect.poll(() => stopped.length).toBe(2);
  expect(await importFile(mo, fair)).toMatchObject({ added: 1 });

  quick[0].kill('SIGSTOP');
  slow.push(importFile(await server.signUp('Ed'), fair));
  expect(stopped.map((reader) => reader.kill('SIGCONT'))).toEqual([true, true]);
  expect(await Promise.all(slow)).toMatchObject(Array(5).fill({ added: 1 }));
  expect(quick[0].signalCode).toBe('SIGKILL');
});

test("one user's pile of the largest files leaves room for another's calendar", async () => {
  const ana = await server.signUp('Ana');
  const stopped = signalReaders(1, 'SIGSTOP');
  const failures: string[] = [];
  const pile = Array.from({ length: 10 }, () =>
    importFile(ana, 'x'.repeat(MAX_IMPORT_BYTES)).catch((error) => failures.push(String(error))),
  );
  const refusals = Array(5).fill(expect.stringContaining('tooFast'));
  await expect.poll(() => [stopped.length, failures]).toEqual([1, refusals]);

  expect(await importFile(await server.signUp('Ben'), fair.padEnd(100_000))).toMatchObject({ added: 1 });
  signalReaders(4, 'SIGKILL');
  stopped[0].kill('SIGKILL');
  await Promise.all(pile);
});

test('many exports at once are all answered, and those that are abandoned give their turns back', async () => {
  const note = 'Pack the tent. '.repeat(600);
  const events = Array.from({ length: 400 }, (_, index) =>
    vevent(`SUMMARY:Camp ${index} / DTSTART:20270601 / DESCRIPTION:${note}`),
  );
  await importFile(mo, calendarFile(...events));
  for (const { path } of Array(3)
    .fill([calendarFilesApi.export, exportsApi.calendar, exportsApi.mine])
    .flat())
    await (await mo.fetch(path)).body!.cancel();

  const [sizes, files] = await Promise.all([
    Promise.all(Array.from({ length: 100 }, () => mo.call(exportsApi.calendarSize))),
    Promise.all(Array.from({ length: 4 }, async () => (await mo.fetch(calendarFilesApi.export.path)).text())),
  ]);
  expect(sizes).toEqual(Array(100).fill({ fitsOneFile: true }));
  expect(files.map((file) => file.match(/SUMMARY:Camp/g)?.length)).toEqual([400, 400, 400, 400]);
});
