import { eventsApi } from '@porchlight/common/contracts/events';
import { followsApi } from '@porchlight/common/contracts/follows';
import { sharingApi } from '@porchlight/common/contracts/sharing';
import { DAY, later } from '@porchlight/common/durations';
import type { CalendarHost } from '../standIns/calendarHost';
import type { DemoWorld } from './DemoWorld';
import type { DemoGroup, Friend } from './records';

/** Lake crew's members who share, with the days from today of their weekly evenings out. */
const busyEvenings: [Friend, number[]][] = [
  ['Mo', []],
  ['Ana', [3, 5]],
  ['Jo', [4, 5]],
  ['Kai', [3, 5, 6]],
  ['Sam', [7]],
];

const birthdays: [Friend, DemoGroup, day: number][] = [
  ['Tess', 'flat', 6],
  ['Jo', 'lake', 11],
  ['Mo', 'lake', 140],
];

/** Gives the address of the calendar that Mo follows. */
export function publishDemoCalendar(host: CalendarHost, now: Date): string {
  const runs = ['River loop', 'Hill repeats', 'Spring 10K'].flatMap((title, index) => [
    'BEGIN:VEVENT',
    `UID:run-${index}`,
    `SUMMARY:${title}`,
    'LOCATION:The boathouse',
    `DTSTART:${later(now, (13 + 14 * index) * DAY)
      .toISOString()
      .slice(0, 10)
      .replaceAll('-', '')}T080000`,
    'DURATION:PT90M',
    'END:VEVENT',
  ]);
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'X-WR-CALNAME:Running club', ...runs, 'END:VCALENDAR'];
  return host.publish('running-club', lines.join('\r\n'));
}

export async function seedSharing(world: DemoWorld, host: CalendarHost): Promise<void> {
  const { clients, groups, zone } = world;
  await clients.Mo.call(followsApi.create, {
    body: { url: publishDemoCalendar(host, world.clock.now()), zone },
  });
  for (const [friend, days] of busyEvenings) {
    await clients[friend].call(sharingApi.shareFreeTimes, {
      params: { id: groups.lake.id },
      body: { shared: true },
    });
    for (const day of days) {
      const times = { start: world.instant(day, 18.5), end: world.instant(day, 20.5), zone };
      await clients[friend].call(eventsApi.create, {
        body: { title: 'Evening class', ...times, repeat: { frequency: 'weekly' } },
      });
    }
  }
  for (const [friend, group, day] of birthdays)
    await clients[friend].call(sharingApi.setBirthday, {
      body: { birthday: world.date(day).slice(5), groupIds: [groups[group].id] },
    });
}
