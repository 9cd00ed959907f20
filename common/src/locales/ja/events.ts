export const words = {};

export const errors = {
  badZone: 'このタイムゾーンは認識できません。',
  endBeforeStart: '終了は開始より後にしてください。',
  windowTooLong: '一度に取得できるのは{{limit, number}}日分までです。',
  repeatEndsEarly: '繰り返しの終了日は開始日以降にしてください。',
  tooLongToRepeat: '期間が長すぎて繰り返せません。短くするか、繰り返しをオフにしてください。',
  importedRepeatFixed:
    '読み込んだ繰り返しはその日時に移動できません。この予定だけ変更するか、繰り返しを選び直してください。',
  tooManyExceptions: '個別の変更は{{limit, number}}件までです。「これ以降の予定」を変更してください。',
  calendarFull: '予定は{{limit, number}}件までです。読み込んだカレンダーや古い予定を削除してください。',
  tooManySeries: '繰り返しの予定は{{limit, number}}件までです。先にいくつか削除してください。',
  cannotUndoDeletion: 'その後に予定が変更されたため、元に戻せません。',
};
