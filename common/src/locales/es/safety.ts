export const strings = {
  links: {
    privacy: 'Privacidad',
    terms: 'Condiciones',
    contact: 'Contacto',
    accepting: 'Al entrar aceptas las condiciones.',
  },
  commentOptions: 'Opciones del comentario de {{name}}',
  photoOptions: 'Opciones de la foto',
  report: {
    kinds: {
      message: 'Denunciar mensaje',
      post: 'Denunciar entrada',
      comment: 'Denunciar comentario',
      flashPhoto: 'Denunciar foto',
      profile: 'Denunciar perfil',
    },
    note: 'Tu denuncia llega a quienes gestionan Porchlight. {{name}} no sabrá quién la envió.',
    reason: '¿Qué ocurre? (opcional)',
    alsoBlock: 'Bloquear también a {{name}}',
    blockDetail: 'Dejarás de ver lo que escribe y comparte.',
    send: 'Enviar denuncia',
    sent: 'Gracias. Tu denuncia se ha enviado.',
    sentAndBlocked: 'Has enviado la denuncia y bloqueado a {{name}}.',
  },
  block: {
    action: 'Bloquear a {{name}}',
    title: '¿Bloquear a {{name}}?',
    message:
      'No verás sus mensajes, entradas, comentarios ni fotos en ningún grupo, y no se le avisará. Seguirás viendo sus encuestas y planes, y sus votos seguirán contando.',
    confirm: 'Bloquear',
    done: 'Has bloqueado a {{name}}',
    tag: 'Con bloqueo',
  },
  unblock: {
    action: 'Desbloquear a {{name}}',
    short: 'Desbloquear',
    done: 'Has desbloqueado a {{name}}',
  },
  blocked: {
    title: 'Personas bloqueadas',
    intro: 'No ves lo que estas personas escriben o comparten, y no se les avisa. Sus votos siguen contando.',
    since: 'Desde el {{date}}',
    empty: 'No has bloqueado a nadie. Para bloquear a alguien, abre el menú junto a su nombre en Miembros.',
  },
  reset: {
    action: 'Quitar nombre y foto',
    title: '¿Quitar el nombre y la foto de {{name}}?',
    message: 'Seguirá en el grupo con un nombre neutro y podrá elegir otros.',
    plainName: 'Miembro {{number}}',
  },
  deletePoll: {
    action: 'Eliminar para todos',
    title: '¿Eliminar «{{title}}»?',
    message:
      'Sus votos, su chat y sus notificaciones se eliminan también, sin avisar a nadie. No se puede deshacer.',
    endsRepeat: 'Si es la última fecha que queda, también termina la repetición.',
  },
};

export const errors = {
  accountSuspended: 'Esta cuenta está suspendida. Si tienes dudas, usa Contacto en la pantalla de acceso.',
  tooManyReports: 'Puedes enviar {{limit}} denuncias al día. Para más, usa Contacto en Ajustes.',
  tooManyBlocks: 'Puedes bloquear hasta {{limit}} personas. Desbloquea a alguien primero.',
  cancelFirst: 'Cancela primero este plan, para que todos lo sepan.',
  cancellationUnsent: 'Aún falta avisar por correo a algunos miembros. Inténtalo más tarde.',
};
