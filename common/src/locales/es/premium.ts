export const strings = {
  title: 'Porchlight Premium',
  name: 'Premium',
  free: 'Gratis',
  compare: 'Qué incluye',
  reasons: {
    themes: 'El plan gratuito incluye un tema propio. Con Premium, crea todos los que quieras.',
    search: 'Con Premium, encuentra cualquier entrada, mensaje o plan en todos tus grupos.',
    profiles: 'Con Premium, ten más de un nombre y una foto en cada grupo.',
    flash: '¿Tienes más que compartir? Premium te da diez veces más fotos flash al mes.',
    settings: 'Más espacio para tus fotos, tu estilo y tus recuerdos.',
  },
  perks: {
    themes: 'Temas propios',
    search: 'Búsqueda',
    profiles: 'Perfiles por grupo',
    flash: 'Fotos flash al mes',
  },
  unlimited: 'Sin límite',
  several: 'Varios',
  yes: 'Sí',
  no: 'No',
  startTrial: 'Probar {{days}} días gratis',
  trialEnds: 'Gratis hasta el {{date}}. Termina sola.',
  trialThen: 'Gratis hasta el {{date}}; después, {{price}}. Cancela cuando quieras.',
  per: {
    month: '{{price}} al mes',
    year: '{{price}} al año',
  },
  subscribe: 'Suscribirme',
  subscribeFor: 'Suscribirme por {{price}}',
  restore: 'Restaurar compras',
  restored: 'Tu plan está al día',
  offline: 'No tienes conexión. Conéctate para probar, suscribirte o restaurar.',
  renewal:
    'La suscripción cuesta {{price}}, se cobra en tu cuenta de la tienda y se renueva sola hasta que la canceles.',
  howToCancel:
    'Para cancelarla, abre Suscripciones en tu cuenta de la tienda al menos 24 horas antes de la renovación.',
  noStore: 'Premium no se puede comprar en esta versión de Porchlight.',
  pending: {
    title: 'La tienda tiene tu pedido',
    text: 'Premium se activará solo en cuanto se confirme. No hace falta volver a comprarlo.',
  },
  welcome: 'Premium activado. ¡Disfrútalo!',
  tiers: {
    free: 'Plan gratuito',
    trial: 'Prueba de Premium',
    paid: 'Premium',
  },
  seeWhatItAdds: 'Mira qué añade Premium',
  noEnd: 'Sin fecha de fin',
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_many: 'Quedan {{count}} días',
  daysLeft_other: 'Quedan {{count}} días',
  endsOn: 'termina el {{date}}',
  renewsOn: 'se renueva el {{date}}',
};

export const errors = {
  storeUnreachable: 'La tienda no ha respondido. Inténtalo de nuevo.',
  nothingToRestore: 'La tienda no tiene ninguna compra de esta cuenta.',
};
