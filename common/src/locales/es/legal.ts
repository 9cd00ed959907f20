import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  operator: 'Quién gestiona este Porchlight',
  write: 'Escríbenos',
  goToDeletion: 'Entrar y eliminar mi cuenta',
  pages: {
    privacy: {
      title: 'Privacidad',
      intro:
        'Porchlight guarda lo necesario para que tus grupos funcionen. No tiene anuncios, analíticas ni rastreo.',
      sections: {
        stored: {
          heading: 'Qué se guarda',
          text: 'Tu correo o tu acceso con Apple, tu nombre, idioma, zona horaria, ajustes, dispositivos con sesión y estado de Premium.\n\nTus perfiles, encuestas, votos, mensajes, entradas, borradores, comentarios, corazones, fotos, temas y notificaciones, y hasta dónde has leído. Las fotos se guardan sin ubicación ni otros metadatos.\n\nTus eventos personales, los calendarios que importas o sigues, a quién bloqueas y qué denuncias. Si decides compartirlos, tu cumpleaños, sin el año, y las horas ocupadas de los calendarios de tu teléfono.',
        },
        seen: {
          heading: 'Quién lo ve',
          text: 'Los miembros de un grupo ven lo que compartes en él y pueden guardarlo o exportarlo. No ven tu correo, borradores, bloqueos, denuncias ni eventos personales, salvo el título y la fecha de un evento que vincules a una entrada. Solo los grupos que elijas ven tu cumpleaños o tus horas ocupadas, y nunca en qué ni dónde.\n\nNo hay cifrado de extremo a extremo, así que el operador, indicado abajo, puede leer lo que guarda el servidor. Una denuncia le envía una copia del texto denunciado y le indica quién denunció.',
        },
        device: {
          heading: 'En tu dispositivo',
          text: 'La app guarda tu sesión, tus borradores y lo último que mostró, para funcionar sin conexión. Solo lee las fotos que eliges y solo usa tu calendario con tu permiso. En un navegador, dos cookies mantienen tu sesión y no hay ninguna más.',
        },
        others: {
          heading: 'Otros servicios',
          text: 'Los proveedores de alojamiento, correo y notificaciones del operador tratan tus datos por encargo suyo. Apple interviene si entras con Apple, y tu tienda si te suscribes; Porchlight nunca ve datos de pago. Si el operador activa los informes de fallos, Sentry recibe datos técnicos del fallo y de tu dispositivo.\n\nTu dirección de red se usa para limitar abusos. Porchlight no la registra, aunque el alojamiento del operador puede hacerlo.',
        },
        kept: {
          heading: 'Cuánto tiempo se guarda',
          text: 'Las fotos flash desaparecen a las 24 horas y las notificaciones a los 90 días. Los grupos y eventos eliminados y las fotos quitadas de una entrada se borran a los 30 días, y una denuncia, 90 días después de resolverse. Lo demás se guarda hasta que se elimina. Las copias de seguridad del operador conservan lo eliminado hasta que se sustituyen.',
        },
        choices: {
          heading: 'Tus opciones',
          text: 'En Ajustes puedes cambiar tus datos, desactivar los correos, exportar tus datos y eliminar tu cuenta. Para cualquier otra cuestión sobre tus datos, escribe al operador.',
        },
      },
    },
    terms: {
      title: 'Condiciones de uso',
      intro:
        'Estas condiciones son entre tú y el operador indicado abajo. Debes tener al menos 13 años, o más si tu ley lo exige.',
      sections: {
        content: {
          heading: 'Lo que compartes',
          text: 'Sigue siendo tuyo. Permites que el operador lo guarde y lo muestre a los grupos con los que lo compartes. Comparte solo aquello a lo que tengas derecho y respeta a quienes salen en tus fotos.',
        },
        conduct: {
          heading: 'Lo que no se tolera',
          text: 'El acoso, las amenazas, el odio, el spam, la suplantación, el material sexual explícito o de violencia gráfica, todo lo que explote o ponga en peligro a un menor y todo lo ilegal.',
        },
        reports: {
          heading: 'Denuncias y bloqueos',
          text: 'Puedes denunciar un mensaje, una entrada, un comentario, una foto flash o un perfil desde su menú, y bloquear a su autor. El operador puede retirar contenido y suspender o eliminar una cuenta que incumpla estas condiciones. Quien administra un grupo puede quitar de él contenido y miembros.',
        },
        premium: {
          heading: 'Premium',
          text: 'Donde Premium está a la venta, tu tienda cobra el precio que muestra la app y gestiona los reembolsos. La suscripción se renueva sola hasta que la canceles en esa tienda. Cuando termina, no se elimina nada tuyo.',
        },
        service: {
          heading: 'El servicio',
          text: 'Porchlight se ofrece tal cual y puede cambiar, fallar o cerrar, así que exporta lo que quieras conservar. Puedes eliminar tu cuenta cuando quieras. Nada de esto limita los derechos que te da la ley.',
        },
      },
    },
    contact: {
      title: 'Contacto',
      intro:
        'Escribe al operador si necesitas ayuda, sobre tus datos o sobre una cuenta suspendida. Si puedes, usa el correo de tu cuenta.',
      sections: {
        abuse: {
          heading: '¿Algo ofensivo en un grupo?',
          text: 'Denúncialo desde su menú en la app, para que el operador vea lo mismo que tú. Su autor no sabrá quién denunció. Si alguien está en peligro, llama al número de emergencias.',
        },
      },
    },
    deletion: {
      title: 'Eliminar tu cuenta',
      intro:
        'Puedes eliminar tu cuenta de Porchlight en este navegador, sin la app. En la app está en Ajustes. Antes, traspasa o elimina los grupos a tu cargo.',
      sections: {
        goes: {
          heading: 'Se elimina al instante',
          text: 'Tu nombre, correo, ajustes, perfiles y sus fotos, votos, eventos personales, temas, fotos flash, borradores y bloqueos.',
        },
        stays: {
          heading: 'Lo que se queda',
          text: 'Tus mensajes, comentarios y encuestas se quedan en tus grupos con la firma «Antiguo miembro», igual que las fotos que dejaste copiar. También tus entradas, salvo que decidas eliminarlas. Las denuncias se conservan, ya sin vínculo con tu cuenta, hasta 90 días después de resolverse. Las copias de seguridad del operador conservan tus datos hasta que se sustituyen.\n\nLa suscripción continúa hasta que la canceles en su tienda.',
        },
        lockedOut: {
          heading: 'Si no puedes entrar',
          text: 'Si entras con Apple, escribe el correo que Apple comparte con Porchlight. Si no, escribe al operador desde el correo de tu cuenta y pídele que la elimine.',
        },
      },
    },
  },
};
