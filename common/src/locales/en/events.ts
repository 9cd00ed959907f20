export const words = {};

export const errors = {
  badZone: "That time zone isn't known.",
  endBeforeStart: "The end can't be before the start.",
  windowTooLong: 'Ask for at most {{limit, number}} days at a time.',
};
