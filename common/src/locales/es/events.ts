export const words = {};

export const errors = {
  badZone: 'Esa zona horaria no se reconoce.',
  endBeforeStart: 'El final no puede ser anterior al inicio.',
  windowTooLong: 'Pide como máximo {{limit, number}} días a la vez.',
};
