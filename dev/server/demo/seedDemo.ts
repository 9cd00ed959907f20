import { randomUUID } from 'node:crypto';
import { buildApp } from '@porchlight/backend/app';
import type { Context } from '@porchlight/backend/context';
import { users } from '@porchlight/backend/models/users';
import { openSession } from '@porchlight/backend/services/sessions';
import { catchUp, runQueuedJobs } from '@porchlight/backend/tasks/worker';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { blocksApi } from '@porchlight/common/contracts/safety';
import { MINUTE } from '@porchlight/common/durations';
import { DEMO_DOMAIN } from '../../demoLogins';
import { ApiClient } from '../apiClient';
import { AdjustableClock } from '../standIns/adjustableClock';
import { CalendarHost } from '../standIns/calendarHost';
import { DemoWorld } from './DemoWorld';
import { seedDraft } from './drafts';
import { demoPosts, flashRolls } from './posts';
import { demoEvents, demoGroups, demoPolls, friends, type DemoGroup } from './records';
import { seedEvent, seedPoll, seedPost } from './seedRecords';
import { seedSharing } from './sharing';

/** Fills the database by using the API as its friends would have, on a server whose clock runs through their year. */
export async function seedDemo(
  present: Context,
  zone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<DemoWorld> {
  const clock = new AdjustableClock();
  clock.set(present.clock.now());
  const calendars = new CalendarHost();
  const context = { ...present, clock, gateways: { ...present.gateways, calendars, push: undefined } };
  const app = await buildApp(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const world = new DemoWorld(clock, zone, () => runQueuedJobs(context));

  clock.set(world.instant(-400, 12));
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
    world.accounts[name] = { id, token };
    world.clients[name] = new ApiClient(url, token);
  }
  for (const [
    circle,
    {
      members: [owner, ...others],
      ...body
    },
  ] of Object.entries(demoGroups)) {
    const group = (world.groups[circle as DemoGroup] = await world.clients[owner].call(groupsApi.create, {
      body,
    }));
    for (const friend of others)
      await world.clients[friend].call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
  }
  for (const demoPoll of demoPolls) await seedPoll(world, demoPoll);
  for (const demoPost of demoPosts) await seedPost(world, demoPost);
  for (const demoEvent of demoEvents) await seedEvent(world, demoEvent);
  for (const { by, hoursAgo, shots } of flashRolls) {
    world.goBackHours(hoursAgo);
    const [flashPhotoId] = await Promise.all(
      shots.map((shot) => world.upload(by, 'lake', 'flash', shot, true)),
    );
    const commenter = world.clients[by === 'Mo' ? 'Ana' : 'Mo'];
    await commenter.call(commentsApi.create, { body: { flashPhotoId, text: 'Saving this one!' } });
    await world.clients[by].call(commentsApi.create, {
      body: { flashPhotoId, text: 'Be quick, it goes tomorrow.' },
    });
  }
  await seedDraft(world);

  world.goBackHours(72);
  const { id } = await world.clients.Mo.call(groupsApi.create, {
    body: { name: 'Ski week', colour: '#2F5BC4' },
  });
  await world.clients.Mo.call(groupsApi.delete, { params: { id } });

  world.goBackHours(0);
  await seedSharing(world, calendars);
  await world.clients.Tess.call(blocksApi.block, { params: { userId: world.accounts.Rui.id } });
  await catchUp(context);
  for (const name of friends)
    await world.clients[name].call(notificationsApi.markRead, { body: { upTo: world.instant(-2, 0) } });
  await app.close();
  return world;
}
