export const words = {
  untitled: '제목 없는 일정',
  imports: {
    unnamed: '가져온 캘린더',
  },
};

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
  notACalendar: '캘린더 파일이 아니에요. .ics 파일을 선택해 주세요.',
  calendarZipped: 'zip 파일이에요. 압축을 풀고 안에 있는 .ics 파일을 선택해 주세요.',
  calendarEncoding: '인코딩이 UTF-8이 아니어서 글자가 깨져요. 다시 내보내거나 UTF-8로 저장해 주세요.',
  calendarCutShort: '파일이 잘렸거나 손상됐어요. 다시 내보내거나 내려받아 주세요.',
  calendarTooOld: '예전 vCalendar 형식이에요. iCalendar(.ics)로 내보내 주세요.',
  calendarTooLarge: '파일이 {{limit, number}}MB를 넘어요. 기간을 나눠서 내보내 주세요.',
  tooManyToImport: '일정이 {{limit, number}}개를 넘어요. 기간을 나눠서 내보내 주세요.',
  calendarTooComplex: '읽는 데 너무 오래 걸렸어요. 더 작은 범위로 내보내 주세요.',
};
