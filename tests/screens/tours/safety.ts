import type { Tour } from './Tour';

/** It ends with nobody blocked in Lake crew, as it began. */
export const safety: Tour = {
  as: 'Ana',
  scenes: {
    'blocked-empty': (app) => app.go('settings/blocked'),
    async 'flash-photo-menu'(app, { lake }) {
      await app.go(`${lake}/flash`);
      await app.page
        .getByRole('button')
        .filter({ has: app.page.locator('img') })
        .first()
        .click();
      await app.tap('safety.photoOptions');
    },
    async 'comment-menu'(app, { post }) {
      await app.go(post());
      await app.tap(/^Ten minutes before the top/);
      await app.tap('safety.commentOptions');
    },
    async 'report-sheet'(app) {
      await app.tap('safety.report.kinds.comment');
      await app.find('safety.report.send').waitFor();
    },
    async 'report-offline'(app) {
      await app.goOffline();
      await app.tap('safety.report.send');
      await app.see('errors.unreachable');
    },
    async 'block-dialog'(app, { lake }) {
      await app.goOnline();
      await app.go(`${lake}/members`);
      await app.tap('groups.members.optionsFor');
      await app.tap('safety.block.action');
      await app.see('safety.block.message');
    },
    async 'blocked-member'(app) {
      await app.tap('safety.block.confirm');
      await app.see('safety.block.tag');
    },
    async 'blocked-people'(app) {
      await app.go('settings/blocked');
      await app.find('safety.unblock.action').waitFor();
    },
    async 'privacy-page'(app) {
      await app.tap('safety.unblock.action');
      await app.see('safety.blocked.empty');
      await app.go('settings');
      await app.page.goto((await app.find('safety.links.privacy', 'link').getAttribute('href'))!);
    },
    async 'deletion-page'({ page }) {
      await page.getByRole('link').last().click();
      await page.waitForURL(/delete-account/);
    },
  },
};
