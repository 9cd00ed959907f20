export const words = {};

export const errors = {
  timePassed: 'その日時はすでに過ぎています。',
  optionRepeated: '同じ候補がすでにあります。',
  votingClosed: '投票は締め切られました。',
  pollSettled: 'この投票はすでに確定または中止されています。',
};
