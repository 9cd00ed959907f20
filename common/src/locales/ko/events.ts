export const words = {};

export const errors = {
  badZone: '알 수 없는 시간대예요.',
  endBeforeStart: '종료가 시작보다 빠를 수 없어요.',
  windowTooLong: '한 번에 최대 {{limit, number}}일까지 불러올 수 있어요.',
};
