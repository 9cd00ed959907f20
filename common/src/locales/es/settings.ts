export const strings = {
  name: 'Tu nombre',
  changeName: 'Cambiar tu nombre',
  nameHint:
    'Usarás este nombre al entrar en un grupo nuevo. Para cambiarlo donde ya estás, abre Perfiles por grupo.',
  inGroups: 'En tus grupos',
  profiles: 'Perfiles por grupo',
  notifications: 'Notificaciones',
  appearance: 'Idioma y aspecto',
  language: 'Idioma',
  otherCalendars: 'Otros calendarios',
  subscription: 'Suscripción',
  cancelInStore: 'Cámbiala o cancélala en la tienda donde te suscribiste.',
  yourData: 'Tus datos',
  account: 'Cuenta',
  signOut: 'Cerrar sesión',
  signOutEverywhere: 'Cerrar sesión en todas partes',
};

export const errors = {};
