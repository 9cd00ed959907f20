export const strings = {
  title: 'Eliminar cuenta',
  intro: 'Tiene efecto inmediato en todos tus dispositivos y no se puede deshacer.',
  owned: {
    caption: 'Primero, tus grupos',
    action: 'Traspásalo o elimínalo',
    note: 'Podrás eliminar tu cuenta cuando no tengas ningún grupo a tu cargo.',
  },
  whatHappens: 'Qué pasará',
  goes: {
    title: 'Se elimina para siempre',
    text: 'Tu nombre, tu correo, tus perfiles y sus fotos, tus votos, eventos personales, temas, fotos flash y borradores.',
  },
  stays: {
    title: 'Se queda en tus grupos',
    keep: 'Tus mensajes, comentarios, encuestas y entradas, con la firma «{{name}}».',
    delete: 'Tus mensajes, comentarios y encuestas, con la firma «{{name}}».',
  },
  before: 'Antes de irte',
  postsToo: {
    title: 'Eliminar también mis entradas',
    text: 'Sus fotos y los comentarios de esas fotos se eliminan con ellas.',
  },
  subscription: 'Esto no cancela tu suscripción. Cancélala en la tienda donde te suscribiste.',
  action: 'Eliminar mi cuenta',
  confirm: {
    title: '¿Eliminar tu cuenta?',
    keep: 'Tus entradas se quedarán, sin tu nombre. No se puede deshacer.',
    delete: 'También se eliminarán tus entradas y sus fotos. No se puede deshacer.',
    action: 'Eliminar para siempre',
  },
  deleted: 'Tu cuenta se ha eliminado',
};

export const errors = {
  ownsGroups: 'Primero traspasa o elimina cada grupo a tu cargo.',
};
