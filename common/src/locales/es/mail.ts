export const strings = {
  subjects: {
    confirmed: 'Hay plan: {{title}}, {{when}}',
    changed: 'Hay cambios: {{title}}, {{when}}',
    cancelled: 'Cancelado: {{title}}, {{when}}',
    reminder: 'Recordatorio: {{title}}, {{when}}',
    digest: 'Novedades en {{groups}}',
  },
  settled: '{{name}} fijó la fecha.',
  cancelled: '{{name}} lo canceló.',
  removeByFile: 'Si está en tu calendario, el archivo adjunto lo quita.',
  going_one: 'Va {{names}}.',
  going_many: 'Van {{names}}.',
  going_other: 'Van {{names}}.',
  others: '{{number}} más',
  closes: 'La votación cierra: {{when}}',
  vote: 'Votar las fechas',
  answer: 'Di si vienes',
  groupDeleted: 'Sus próximas quedadas se cancelan. Si las tienes en tu calendario, quítalas.',
  groupRestored: 'Sus quedadas también han vuelto. Mira cuáles siguen en pie.',
  openApp: 'Abrir Porchlight',
  openMeetup: 'Abrir el plan',
  openEvent: 'Abrir el evento',
  openInbox: 'Abrir tu bandeja',
  digestHeading: 'Mientras no estabas',
  moreInInbox: 'Y {{number}} más en tu bandeja.',
  because: {
    member: 'Lo recibes por ser miembro de {{group}}.',
    reminder: 'Lo recibes porque pusiste un recordatorio.',
    digest: 'Lo recibes las mañanas en que tus grupos tienen novedades sin leer.',
  },
  choose: 'Elegir qué correos recibo',
  stop: 'Dejar de recibirlos',
  pages: {
    ask: {
      title: '¿Dejar de recibir estos correos?',
      text: 'No recibirás más correos sobre encuestas, planes, recordatorios ni novedades. Todo seguirá en tu bandeja de la app.',
    },
    done: {
      title: 'No habrá más correos',
      text: 'Desde ahora solo te escribiremos cuando pidas iniciar sesión. Puedes volver a activarlos cuando quieras.',
    },
    unknown: {
      title: 'Este enlace no funciona',
      text: 'Está incompleto o su cuenta se eliminó. También puedes desactivar los correos en la app.',
    },
  },
  settings: {
    title: 'Por correo',
    note: 'Solo se envía lo que no has visto en la app. Las encuestas y los planes desactivados aquí esperan al resumen de la mañana.',
    noAddress: 'Tu cuenta no tiene dirección de correo, así que no se envía nada.',
    refused: 'El correo no te llega',
    refusedDetail: 'Tu dirección fue rechazada y dejamos de enviar. Toca para reanudar.',
  },
  topics: {
    polls: 'Encuestas que te esperan',
    meetups: 'Confirmado, cambiado o cancelado',
    meetupReminders: 'El día antes de un plan',
    eventReminders: 'Mis propios recordatorios',
    digest: 'Resumen de la mañana',
  },
};

export const errors = {};
