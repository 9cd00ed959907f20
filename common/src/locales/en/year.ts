export const strings = {
  title: 'Our {{year}}',
  empty: 'No meetups or posts in this year.',
  bestLoved: 'Best loved',
  faces: 'Who was there',
  whenWeMet: 'When we met',
  counts: {
    meetups: 'Meetups',
    posts: 'Posts',
    photos: 'Photos',
    hearts: 'Hearts',
  },
  meetups_one: '{{count}} meetup',
  meetups_other: '{{count}} meetups',
};

export const errors = {};
