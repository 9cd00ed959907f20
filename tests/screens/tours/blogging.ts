import { postsApi } from '@porchlight/common/contracts/posts';
import { fillStorage } from '../../e2e/support/storage';
import type { Tour } from './Tour';

const MY_POST = 'The cabin with no signal';

export const blogging: Tour = {
  as: 'Mo',
  scenes: {
    blog: (app, { lake }) => app.go(`${lake}/blog`),
    'blog-author-sheet': (app) => app.tap('blog.filter.everyone'),
    async 'blog-month-sheet'(app) {
      await app.dismiss();
      await app.tap('blog.filter.latest');
    },
    async 'blog-no-match'(app, { stage }) {
      // The oldest post's month, in the last year's twelve.
      const months = app.page.getByRole('radio');
      await months.nth((await months.count()) - 13 + Number(stage.date(-365).slice(5, 7))).click();
      await app.tap('blog.filter.everyone');
      await app.tap(/Ana/, 'radio');
      await app.see('blog.noMatch');
    },
    async 'photo-wall'(app) {
      await app.tap('general.sections.flash', 'tab');
      await app.find('flash.select').waitFor();
      await app.tap('general.sections.blog', 'tab');
      await app.tap('blog.filter.photos');
    },
    'our-year': (app, { lake, stage }) => app.go(`${lake}/years/${stage.date(-58).slice(0, 4)}`),
    'post-scrapbook': (app, { post }) => app.go(post('Balloons over the valley')),
    'post-gallery': (app, { post }) => app.go(post('A slow Sunday in town')),
    'post-midnight': (app, { post }) => app.go(post(MY_POST)),
    post: (app, { post }) => app.go(post()),
    'photo-viewer': (app) => app.tap(/^Ten minutes before the top/),
    async 'delete-comment-dialog'(app) {
      await app.tap('safety.commentOptions');
      await app.tap('blog.thread.delete');
      await app.find('general.cancel').waitFor();
    },
    async 'photo-viewer-no-comments'(app) {
      await app.tap('general.cancel');
      await app.tap('blog.viewer.next');
      await app.settle();
      await app.tap('blog.viewer.next');
      await app.settle();
    },
    async 'unsent-comment-dialog'(app) {
      await app.type('blog.thread.write', 'What a morning');
      await app.tap('general.close');
    },
    async 'hearts-sheet'(app) {
      await app.tap('blog.thread.discard');
      await app.settle();
      // A post draws only the rows that are near.
      while (!(await app.find(/Priya/).count())) {
        await app.page.mouse.wheel(0, 500);
        await app.settle();
      }
      await app.tap(/Priya/);
    },
    'post-end': (app) => app.dismiss(),
    async 'post-thread'(app, { post }) {
      await app.go(`${post()}?anchor=thread`);
      await app.page.getByRole('article').first().waitFor();
    },
    async 'part-offer'(app, { lake, stage, elsewhere }) {
      const params = { id: stage.postIds['First light on the ridge']! };
      const { linkedEntryId } = await elsewhere('Mo').call(postsApi.get, { params });
      await app.go(`${lake}/write?kind=meetup&entryId=${linkedEntryId}`);
      await app.find('blog.part.separate').waitFor();
    },
    async 'part-editor'(app) {
      await app.tap('blog.part.add');
      await app.find('editor.body', 'textbox').waitFor();
    },
    async 'post-menu'(app, { post }) {
      await app.go(post(MY_POST));
      await app.tap('general.more');
    },
    async 'delete-post-dialog'(app) {
      await app.tap('blog.post.delete');
      await app.find('general.cancel').waitFor();
    },
    async editor(app) {
      await app.dismiss();
      await app.tap('general.more');
      await app.tap('blog.post.edit');
      await app.find('editor.body', 'textbox').waitFor();
    },
    async 'editor-photo-sheet'(app) {
      await app.page.locator('.post-page .photo-button').first().click();
      await app.tap('editor.photo.medium', 'radio');
      await app.find('editor.photo.corners', 'slider').press('PageUp');
    },
    async 'editor-crop'(app) {
      await app.tap('editor.shapes.arch', 'radio');
      await app.tap('editor.crop.name');
      await app.find('editor.crop.zoom', 'slider').press('PageUp');
    },
    async 'editor-restyled'(app) {
      await app.find('general.done').last().click();
      await app.tap('editor.layouts.magazine');
    },
    async 'editor-theme-sheet'(app) {
      await app.page.keyboard.press('Escape');
      await app.tap('general.undo');
      await app.tap('editor.theme');
    },
    async 'editor-date-sheet'(app) {
      await app.dismiss();
      await app.tap('editor.date.change');
    },
    async 'editor-linked-sheet'(app) {
      await app.dismiss();
      await app.tap('editor.entry.linked');
    },
    async 'editor-preview'(app) {
      await app.dismiss();
      await app.tap('editor.preview');
    },
    async 'closing-edit-dialog'(app) {
      await app.tap('editor.backToWriting');
      await app.tap('general.close');
      await app.find('editor.closing.keep').waitFor();
    },
    async 'editor-resumed'(app) {
      await app.tap('editor.closing.keep');
      await app.tap('general.more');
      await app.tap('blog.post.edit');
      await app.find('editor.body', 'textbox').waitFor();
    },
    async 'edit-conflict-dialog'(app, { stage, elsewhere }) {
      const params = { id: stage.postIds[MY_POST]! };
      await elsewhere('Mo').call(postsApi.update, { params, body: { version: 1, title: 'No signal' } });
      await app.tap('editor.resumed.carryOn');
      await app.page.locator('.post-page .photo-button').first().click();
      await app.tap('editor.photo.remove');
      await app.tap('general.save');
      await app.find('editor.changed.replace').waitFor();
    },
    async 'commented-photo-dialog'(app) {
      await app.tap('editor.changed.replace');
      await app.find('editor.comments.restore').waitFor();
    },
    async 'post-deleted-dialog'(app, { stage, elsewhere }) {
      await app.dismiss();
      await elsewhere('Mo').call(postsApi.remove, { params: { id: stage.postIds[MY_POST]! } });
      await app.tap('general.save');
      await app.find('editor.changed.asNew').waitFor();
    },
    async 'post-gone'(app) {
      await app.dismiss();
      await app.tap('general.close');
      await app.tap('editor.closing.keep');
    },
    async arrange(app, { lake }) {
      await app.go(`${lake}/blog`);
      await app.tap(/^A walk that got away/);
      await app.find('editor.body', 'textbox').waitFor();
      await app.tap('editor.arrange.name');
    },
    'arrange-one': (app) => app.page.getByRole('dialog').getByRole('checkbox').nth(1).click(),
    async 'arrange-several'(app) {
      await app.tap('editor.arrange.selectAll');
      await app.tap('editor.arrange.tools.shape', 'tab');
    },
    async 'from-flash'(app) {
      await app.tap('general.done');
      await app.tap('editor.fromFlash.name');
      await app.page.getByRole('dialog').getByRole('checkbox').nth(2).click();
    },
    async 'photo-credits'(app) {
      await app.dismiss();
      await app.tap('editor.preview');
    },
    'blog-drafts': (app, { lake }) => app.go(`${lake}/blog`),
    'discard-draft-dialog': (app) => app.tap('editor.drafts.discardNamed'),
    async 'editor-empty'(app) {
      await app.dismiss();
      await app.tap('blog.newPost');
      await app.tap('editor.body', 'textbox');
    },
    'editor-link-sheet': (app) => app.tap('editor.tools.link', 'checkbox'),
    async 'editor-entry-sheet'(app) {
      await app.dismiss();
      await app.tap('editor.entry.add');
    },
    async 'editor-error'(app) {
      await app.dismiss();
      await app.tap('editor.publish');
    },
    async 'editor-uploading'(app) {
      await app.type('editor.title', 'A day on the water');
      await app.tap('editor.body', 'textbox');
      await app.spoilUploads('stall');
      await app.addPhoto('editor.tools.photos');
      await app.find('editor.photo.cancelUpload').waitFor();
      await app.tap('editor.publish');
    },
    async 'editor-not-uploaded'(app) {
      await app.tap('general.cancel');
      await app.tap('editor.photo.cancelUpload');
      await app.spoilUploads('fail');
      await app.addPhoto('editor.tools.photos');
      await app.find('general.retry').waitFor();
      await app.tap('editor.publish');
    },
    async 'editor-waiting'(app) {
      await app.goOffline();
      await app.tap('editor.publish');
      await app.see('editor.waiting.network');
    },
    async 'editor-not-saved'(app) {
      await app.tap('general.cancel');
      await fillStorage(app.page);
      await app.type('editor.title', 'A day on the water, and an evening by the fire');
      await app.see('editor.notSaved');
    },
  },
};
