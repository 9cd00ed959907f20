export const strings = {
  firstOnly_one: 'Solo cabe una foto, así que se tomó la primera.',
  firstOnly_many: 'Puedes añadir {{count}} fotos a la vez, así que se tomaron las {{count}} primeras.',
  firstOnly_other: 'Puedes añadir {{count}} fotos a la vez, así que se tomaron las {{count}} primeras.',
  notKept_one: 'No se pudo guardar una foto en este dispositivo. Libera espacio y añádela de nuevo.',
  notKept_many:
    'No se pudieron guardar {{count}} fotos en este dispositivo. Libera espacio y añádelas de nuevo.',
  notKept_other:
    'No se pudieron guardar {{count}} fotos en este dispositivo. Libera espacio y añádelas de nuevo.',
  saved_one: 'Foto guardada',
  saved_many: '{{count}} fotos guardadas',
  saved_other: '{{count}} fotos guardadas',
  savedSome: 'Guardadas: {{done, number}} de {{total, number}}. {{reason}}',
  fetchedSome: 'Solo se pudieron obtener {{done, number}} de {{total, number}}. {{reason}}',
  files: {
    ready_one: 'Tu foto está lista',
    ready_many: '{{count}} fotos están listas',
    ready_other: '{{count}} fotos están listas',
    saveOrShare: 'Guardar o compartir',
    share: 'Compartir',
    downloading: 'Descarga iniciada. Si no llega nada, abre Porchlight en Safari o Chrome.',
    notSaved: 'No se guardó nada',
  },
  missing: 'Falta en el servidor',
  accessOff: {
    title: 'El acceso a las fotos está desactivado',
    message: 'Para guardar fotos, permite en Ajustes que Porchlight las añada a tu fototeca.',
  },
};

export const errors = {
  notAPhoto: 'Ese archivo no es una foto. Usa JPEG, PNG, WebP, AVIF, HEIC o GIF.',
  photoDamaged: 'Esa foto está dañada o incompleta y no se puede abrir.',
  photoTooLarge: 'Esa foto pesa más de {{limit, number}} MB.',
  photoTooManyPixels: 'Esa foto supera los {{limit, number}} megapíxeles, el máximo para su formato.',
  photoStorageFull:
    'Tus fotos ya ocupan tus {{limit, number}} GB. Quita algunas de tus entradas para hacer sitio.',
  photoMissing: 'Falta el archivo de esta foto en el servidor. Avisa a quien lo administra.',
  serverStorageFull:
    'El servidor no tiene sitio para más fotos. Avisa a quien lo administra e inténtalo más tarde.',
  photoNotOnDevice: 'Esta foto ya no está en este dispositivo. Quítala y añádela de nuevo.',
};
