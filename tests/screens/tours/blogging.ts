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
    async 'photo-wall'(app) {
      await app.dismiss();
      await app.tap('blog.filter.photos');
    },
    'post-midnight': (app, { post }) => app.go(post(MY_POST)),
    post: (app, { post }) => app.go(post()),
    'photo-viewer': (app) => app.tap(/^Ten minutes before the top/),
    async 'hearts-sheet'(app) {
      await app.dismiss();
      await app.tap(/Priya/);
    },
    'post-end': (app) => app.dismiss(),
    async 'post-menu'(app, { post }) {
      await app.go(post(MY_POST));
      await app.tap('general.more');
    },
    async editor(app) {
      await app.tap('blog.post.edit');
      await app.find('editor.body', 'textbox').waitFor();
    },
    async 'editor-photo-sheet'(app) {
      await app.page.locator('.post-page .print').first().click();
      await app.tap('editor.photo.medium', 'radio');
      await app.find('editor.photo.corners', 'slider').press('PageUp');
    },
    async 'editor-theme-sheet'(app) {
      await app.page.keyboard.press('Escape');
      await app.tap('editor.theme');
    },
    async 'editor-date-sheet'(app) {
      await app.dismiss();
      await app.tap('editor.date.change');
    },
    async 'editor-preview'(app) {
      await app.dismiss();
      await app.tap('editor.preview');
    },
    'blog-drafts': (app, { lake }) => app.go(`${lake}/blog`),
    async 'editor-empty'(app) {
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
  },
};
