import { randomUUID } from 'node:crypto';
import { buildApp } from '@porchlight/backend/app';
import type { Context } from '@porchlight/backend/context';
import { users } from '@porchlight/backend/models/users';
import { openSession } from '@porchlight/backend/services/sessions';
import { catchUp, runQueuedJobs } from '@porchlight/backend/tasks/worker';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { MINUTE } from '@porchlight/common/durations';
import { DEMO_DOMAIN } from '../../demoLogins';
import { ApiClient } from '../apiClient';
import { AdjustableClock } from '../standIns/adjustableClock';
import { DemoWorld } from './DemoWorld';
import { demoPosts, flashRolls } from './posts';
import { demoEvents, demoGroups, demoPolls, friends, type DemoGroup } from './records';
import { seedEvent, seedPoll, seedPost } from './seedRecords';

/** Fills the database by using the API as its friends would have, on a server whose clock runs through their year. */
export async function seedDemo(
  present: Context,
  zone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<DemoWorld> {
  const clock = new AdjustableClock();
  clock.set(present.clock.now());
  const context = { ...present, clock, gateways: { ...present.gateways, push: undefined } };
  const app = await buildApp(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const stage = new DemoWorld(clock, zone, () => runQueuedJobs(context));

  clock.set(stage.instant(-400, 12));
  for (const name of friends) {
    const id = randomUUID();
    clock.advance(MINUTE);
    await context.db.insert(users).values({
      id,
      displayName: name,
      email: `${name.toLowerCase()}@${DEMO_DOMAIN}`,
      createdAt: clock.now(),
    });
    const token = await openSession(present, id);
    stage.accounts[name] = { id, token };
    stage.cast[name] = new ApiClient(url, token);
  }
  for (const [
    circle,
    {
      members: [owner, ...others],
      ...body
    },
  ] of Object.entries(demoGroups)) {
    const group = (stage.groups[circle as DemoGroup] = await stage.cast[owner].call(groupsApi.create, {
      body,
    }));
    for (const friend of others)
      await stage.cast[friend].call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
  }
  for (const plan of demoPolls) await seedPoll(stage, plan);
  for (const story of demoPosts) await seedPost(stage, story);
  for (const appointment of demoEvents) await seedEvent(stage, appointment);
  for (const { by, hoursAgo, shots } of flashRolls) {
    stage.goBackHours(hoursAgo);
    const [flashPhotoId] = await Promise.all(
      shots.map((shot) => stage.upload(by, 'lake', 'flash', shot, true)),
    );
    const admirer = stage.cast[by === 'Mo' ? 'Ana' : 'Mo'];
    await admirer.call(commentsApi.create, { body: { flashPhotoId, text: 'Saving this one!' } });
    await stage.cast[by].call(commentsApi.create, {
      body: { flashPhotoId, text: 'Be quick, it goes tomorrow.' },
    });
  }

  stage.goBackHours(72);
  const { id } = await stage.cast.Mo.call(groupsApi.create, {
    body: { name: 'Ski week', colour: '#2F5BC4' },
  });
  await stage.cast.Mo.call(groupsApi.delete, { params: { id } });

  stage.goBackHours(0);
  await catchUp(context);
  for (const name of friends)
    await stage.cast[name].call(notificationsApi.markRead, { body: { upTo: stage.instant(-2, 0) } });
  await app.close();
  return stage;
}
