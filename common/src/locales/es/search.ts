export const strings = {
  box: 'Busca en tus grupos',
  clear: 'Borrar la búsqueda',
  invitation: 'Aquel café, aquel chiste, aquel día en el lago. Todo está aquí.',
  nothing: 'Nada coincide con «{{query}}». Prueba con menos palabras o más cortas.',
  everywhere: 'Buscar en todo',
  allGroups: 'Todos los grupos',
  pickGroup: 'Buscar en',
  kinds: {
    post: 'Entradas',
    comment: 'Comentarios',
    message: 'Chat',
    meetup: 'Planes',
  },
  locked: {
    title: 'Encuentra todo lo que se dijo en tus grupos',
    text: 'La búsqueda forma parte de Premium. Una sola caja recorre todos tus grupos.',
    action: 'Ver Premium',
    post: 'Títulos, historias y pies de foto',
    comment: 'Lo que dijeron tus amigos en una entrada',
    message: 'Directo al mensaje que recuerdas',
    meetup: 'Por nombre o por el lugar',
  },
};

export const errors = {};
