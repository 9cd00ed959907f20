export const strings = {
  title: 'Nuestro {{year}}',
  empty: 'No hay planes ni entradas de este año.',
  bestLoved: 'Las favoritas',
  faces: 'Quiénes estuvieron',
  whenWeMet: 'Cuándo nos vimos',
  counts: {
    meetups: 'Planes',
    posts: 'Entradas',
    photos: 'Fotos',
    hearts: 'Corazones',
  },
  meetups_one: '{{count}} plan',
  meetups_many: '{{count}} planes',
  meetups_other: '{{count}} planes',
};

export const errors = {};
