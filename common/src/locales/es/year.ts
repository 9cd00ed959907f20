export const strings = {
  title: 'Nuestro {{year}}',
  empty: 'No hay planes ni entradas de este año.',
  bestLoved: 'Las favoritas',
  faces: 'Quiénes estuvieron',
  whenWeMet: 'Cuándo nos vimos',
  counts: {
    meetups_one: 'Plan',
    meetups_many: 'Planes',
    meetups_other: 'Planes',
    posts_one: 'Entrada',
    posts_many: 'Entradas',
    posts_other: 'Entradas',
    photos_one: 'Foto',
    photos_many: 'Fotos',
    photos_other: 'Fotos',
    hearts_one: 'Corazón',
    hearts_many: 'Corazones',
    hearts_other: 'Corazones',
  },
  meetups_one: '{{count}} plan',
  meetups_many: '{{count}} planes',
  meetups_other: '{{count}} planes',
};

export const errors = {};
