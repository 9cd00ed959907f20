export const words = {};

export const errors = {
  badZone: 'Nie znamy tej strefy czasowej.',
  endBeforeStart: 'Koniec nie może być przed początkiem.',
  windowTooLong: 'Można pobrać najwyżej {{limit, number}} dni naraz.',
};
