export const words = {};

export const errors = {
  timePassed: 'Esa hora ya ha pasado.',
  optionRepeated: 'Es igual que otra opción.',
  votingClosed: 'La votación se ha cerrado.',
  pollSettled: 'Esta encuesta ya se confirmó o se canceló.',
};
