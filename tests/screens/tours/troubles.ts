import type { Visitor } from '../Visitor';
import type { Reach, Tour } from './Tour';

const screens: Record<string, Reach> = {
  meetups: (app, { lake }) => app.go(`${lake}/meetups`),
  flash: (app, { lake }) => app.go(`${lake}/flash`),
  blog: (app, { lake }) => app.go(`${lake}/blog`),
  members: (app, { lake }) => app.go(`${lake}/members`),
  voting: (app, { poll }) => app.go(poll('Ice skating')),
  post: (app, { post }) => app.go(post()),
  month: (app, { stage }) => app.go(`calendar?date=${stage.date(400)}`),
  day: (app) => app.tap('calendar.views.day', 'tab'),
  agenda: (app) => app.tap('calendar.views.agenda', 'tab'),
  inbox: (app) => app.go('inbox'),
  'other-calendars': (app) => app.go('calendar/other'),
  'notification-settings': (app) => app.go('settings/notifications'),
  profiles: (app) => app.go('settings/profiles'),
};
const withGroups = { ...screens, groups: (app: Visitor) => app.restartWithoutCache() };

/** Opens each screen that reads from the server, after the trouble has begun. */
function troubled(state: string, places: Tour['scenes'], begin: (app: Visitor) => Promise<void>): Tour {
  const scenes = Object.entries(places).map(([name, reach], index): [string, Reach] => [
    `${name}-${state}`,
    async (app, world) => {
      if (index === 0) await begin(app);
      await reach(app, world);
      await app.settle();
      if (state === 'failed') await app.find('general.retry').waitFor();
    },
  ]);
  return { as: 'Mo', scenes: Object.fromEntries(scenes) };
}

export const loading = troubled('loading', withGroups, (app) => app.spoilReads('stall'));
export const failing = troubled('failed', withGroups, (app) => app.spoilReads('fail'));
export const offline = troubled('offline', screens, (app) => app.goOffline());

export const lostPhotos: Tour = {
  as: 'Mo',
  scenes: {
    async 'missing-photos-blog'(app, { lake }) {
      await app.page.route('**/media/*', (route) => route.fulfill({ status: 410, json: {} }));
      await app.go(`${lake}/blog`);
    },
    'missing-photos-wall': (app) => app.tap('blog.filter.photos'),
    async 'missing-photos-post'(app, { post }) {
      await app.go(post());
      await app.see('photos.missing');
    },
  },
};
