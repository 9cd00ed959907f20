export const words = {};

export const errors = {
  badZone: 'Esa zona horaria no se reconoce.',
  endBeforeStart: 'El final no puede ser anterior al inicio.',
  windowTooLong: 'Pide como máximo {{limit, number}} días a la vez.',
  repeatEndsEarly: 'La repetición no puede terminar antes de que empiece el evento.',
  tooLongToRepeat: 'Dura demasiado para repetirse. Acórtalo o quita la repetición.',
  importedRepeatFixed:
    'Esta repetición importada no se puede mover ahí. Cambia solo este evento o elige otra repetición.',
  tooManyExceptions:
    'Una repetición admite {{limit, number}} cambios sueltos. Cambia este evento y los siguientes.',
  calendarFull:
    'Un calendario admite hasta {{limit, number}} eventos. Quita antes una importación o eventos antiguos.',
  tooManySeries: 'Un calendario admite hasta {{limit, number}} eventos que se repiten. Quita antes algunos.',
  cannotUndoDeletion: 'El evento ha cambiado desde entonces y no se puede deshacer.',
};
