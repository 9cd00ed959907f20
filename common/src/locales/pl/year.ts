export const strings = {
  title: 'Nasz {{year}}',
  empty: 'W tym roku nie ma spotkań ani wpisów.',
  bestLoved: 'Ulubione',
  faces: 'Kto był',
  whenWeMet: 'Nasze spotkania',
  counts: {
    meetups: 'Spotkania',
    posts: 'Wpisy',
    photos: 'Zdjęcia',
    hearts: 'Serduszka',
  },
  meetups_one: '{{count}} spotkanie',
  meetups_few: '{{count}} spotkania',
  meetups_many: '{{count}} spotkań',
  meetups_other: '{{count}} spotkania',
};

export const errors = {};
