export const words = {};

export const errors = {
  timePassed: 'That time has already passed.',
  optionRepeated: 'This is the same as another option.',
  votingClosed: 'Voting has closed.',
  pollSettled: 'This poll has already been confirmed or cancelled.',
};
