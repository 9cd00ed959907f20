export const strings = {
  blog: {
    action: 'Export the blog',
    pick: 'Export a blog',
    detail: 'Every post and photo, to read offline',
    intro:
      'You get a zip with every post in its theme, with photos and comments. Unpack it and open index.html in any browser.',
    file: '{{name}} blog',
    noGroups: "Once you're in a group, you can keep a copy of its blog.",
  },
  mine: {
    action: 'Export my data',
    detail: 'Your writing, photos, votes and calendar',
    file: 'My Porchlight data',
    readMe:
      'This is your own data from Porchlight: your account, and what you added to the groups that you are in. The .json files open in any text editor, and their times are in UTC. calendar.ics opens in any calendar app. Your pictures are in the photos folder, named by their mediaId.',
  },
  progress: 'Exporting… {{percent}}%',
  failed: "The export didn't finish",
  offline: 'Needs a connection',
  missingPhotos:
    'These photos are not in this export, because their files are missing from the server. Whoever runs it may be able to bring them back from a backup.',
  book: {
    open: 'Read or print as a book',
    contents: 'Contents',
    hint: 'To make a book of this page, print it or save it as a PDF, with background graphics on.',
  },
  page: {
    saved: 'Saved from Porchlight on {{date}}',
    posts_one: '{{count}} post',
    posts_other: '{{count}} posts',
    photo: 'Photo {{number}}',
    missingPhoto: '{{photo}}: the file is missing from the server.',
    hearts: 'Loved by {{names}}',
  },
};

export const errors = {};
