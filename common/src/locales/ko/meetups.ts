export const words = {};

export const errors = {
  timePassed: '이미 지난 시간이에요.',
  optionRepeated: '같은 후보가 이미 있어요.',
  votingClosed: '투표가 마감됐어요.',
  pollSettled: '이미 확정되었거나 취소된 투표예요.',
};
