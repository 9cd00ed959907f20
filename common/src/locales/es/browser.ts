export const strings = {
  newRelease: 'Hay una nueva versión de Porchlight.',
  invitePreview: 'Te han invitado a un grupo en Porchlight',
  install: {
    title: 'Ten Porchlight en tu pantalla de inicio',
    prompt: 'Se abre con un toque, incluso sin conexión.',
    share: 'Abre el menú Compartir del navegador y toca «Añadir a pantalla de inicio».',
    menu: 'Abre el menú del navegador y toca «Añadir a pantalla de inicio».',
    action: 'Añadir a la pantalla de inicio',
  },
};

export const errors = {};
