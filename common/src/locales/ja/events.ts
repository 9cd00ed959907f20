export const words = {};

export const errors = {
  badZone: 'このタイムゾーンは認識できません。',
  endBeforeStart: '終了は開始より後にしてください。',
  windowTooLong: '一度に取得できるのは{{limit, number}}日分までです。',
};
