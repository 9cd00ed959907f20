export const strings = {
  blog: {
    action: 'Exportar el blog',
    pick: 'Exportar un blog',
    detail: 'Todas las entradas y fotos, para leer sin conexión',
    intro:
      'Recibirás un zip con cada entrada en su tema, con fotos y comentarios. Descomprímelo y abre index.html en cualquier navegador.',
    file: 'Blog de {{name}}',
    noGroups: 'Cuando estés en un grupo, podrás guardar una copia de su blog.',
  },
  mine: {
    action: 'Exportar mis datos',
    detail: 'Tus textos, fotos, votos y calendario',
    file: 'Mis datos de Porchlight',
    readMe:
      'Estos son tus datos de Porchlight: tu cuenta y lo que añadiste a los grupos en los que estás. Los archivos .json se abren con cualquier editor de texto y sus horas están en UTC. calendar.ics se abre con cualquier app de calendario. Tus imágenes están en la carpeta photos, con su mediaId como nombre.',
  },
  progress: 'Exportando… {{percent}} %',
  failed: 'La exportación no se completó',
  offline: 'Necesita conexión',
  missingPhotos:
    'Estas fotos no están en la exportación porque faltan sus archivos en el servidor. Quien lo administra quizá pueda recuperarlas de una copia de seguridad.',
  book: {
    open: 'Leer o imprimir como libro',
    contents: 'Índice',
    hint: 'Para hacer un libro con esta página, imprímela o guárdala como PDF, con los gráficos de fondo activados.',
  },
  page: {
    saved: 'Guardado de Porchlight el {{date}}',
    posts_one: '{{count}} entrada',
    posts_many: '{{count}} entradas',
    posts_other: '{{count}} entradas',
    photo: 'Foto {{number}}',
    missingPhoto: '{{photo}}: falta el archivo en el servidor.',
    hearts: 'Con corazones de {{names}}',
  },
};

export const errors = {};
