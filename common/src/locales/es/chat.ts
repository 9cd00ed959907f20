export const strings = {
  title: 'Chat',
  message: 'Mensaje',
  empty: 'Aún no hay mensajes. Escribe el primero.',
  notSaved: 'Los mensajes anteriores aparecerán al volver la conexión.',
  raise: 'Ampliar el chat',
  lower: 'Ver opciones y mi día',
  newMessages: 'Mensajes nuevos',
  unread_one: '{{count}} nuevo',
  unread_many: '{{count}} nuevos',
  unread_other: '{{count}} nuevos',
  toNewest: 'Ir al último mensaje',
  sending: 'Enviando…',
  waiting: 'Pendiente · se enviará con conexión',
  notSent: 'No enviado. Toca para ver por qué.',
  notStored: 'No queda espacio en el dispositivo. Deja Porchlight abierto hasta que se envíe.',
  refused: {
    vote: 'Tu voto en {{title}} no se contó',
    message: 'No se envió a {{title}}',
    removed: 'Ya no estás en ese grupo.',
    copy: 'Copiar texto',
    copied: 'Copiado',
    keep: 'Guardar por ahora',
    ok: 'Aceptar',
  },
};

export const errors = {};
