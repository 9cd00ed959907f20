export const words = {};

export const errors = {
  timePassed: 'Ten termin już minął.',
  optionRepeated: 'Taki termin już jest na liście.',
  votingClosed: 'Głosowanie zostało zamknięte.',
  pollSettled: 'Ta ankieta została już potwierdzona lub odwołana.',
};
