export const strings = {
  title: 'Our {{year}}',
  empty: 'No meetups or posts in this year.',
  bestLoved: 'Best loved',
  faces: 'Who was there',
  whenWeMet: 'When we met',
  counts: {
    meetups_one: 'Meetup',
    meetups_other: 'Meetups',
    posts_one: 'Post',
    posts_other: 'Posts',
    photos_one: 'Photo',
    photos_other: 'Photos',
    hearts_one: 'Heart',
    hearts_other: 'Hearts',
  },
  meetups_one: '{{count}} meetup',
  meetups_other: '{{count}} meetups',
};

export const errors = {};
