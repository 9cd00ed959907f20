export const words = {};

export const errors = {
  badZone: '알 수 없는 시간대예요.',
  endBeforeStart: '종료가 시작보다 빠를 수 없어요.',
  windowTooLong: '한 번에 최대 {{limit, number}}일까지 불러올 수 있어요.',
  repeatEndsEarly: '반복 종료일은 시작일보다 빠를 수 없어요.',
  tooLongToRepeat: '기간이 너무 길어 반복할 수 없어요. 기간을 줄이거나 반복을 꺼 주세요.',
  importedRepeatFixed: '가져온 반복은 그때로 옮길 수 없어요. 이 일정만 바꾸거나 반복을 새로 선택해 주세요.',
  tooManyExceptions: '개별 변경은 {{limit, number}}개까지예요. 이 일정과 이후 일정을 함께 바꿔 주세요.',
  calendarFull:
    '일정은 {{limit, number}}개까지 담을 수 있어요. 가져온 캘린더나 오래된 일정을 먼저 지워 주세요.',
  tooManySeries: '반복 일정은 {{limit, number}}개까지 담을 수 있어요. 먼저 일부를 지워 주세요.',
  cannotUndoDeletion: '그 뒤에 일정이 바뀌어서 되돌릴 수 없어요.',
};
