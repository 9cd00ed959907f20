export const strings = {
  title: 'Recordármelo',
  change: 'Cambiar',
  changeLabel: 'Cambiar recordatorios',
  none: 'Sin recordatorio',
  muted: 'Recordatorios silenciados',
  dayBefore: 'El día antes',
  onPhone: 'Solo para ti. Suenan en este teléfono mientras vayas o quizá vayas.',
  inBrowser: 'Solo para ti. Llegan a tu bandeja, y el primero también por correo.',
};

export const errors = {};
