export const words = {
  untitled: '無題の予定',
  imports: {
    unnamed: '読み込んだカレンダー',
  },
};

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
  notACalendar: 'カレンダーのファイルではありません。.ics ファイルを選んでください。',
  calendarZipped: 'zip ファイルです。展開して、中の .ics ファイルを選んでください。',
  calendarEncoding:
    '文字コードが UTF-8 ではないため、文字化けします。書き出し直すか、UTF-8 で保存してください。',
  calendarCutShort: 'ファイルが途中で切れているか壊れています。もう一度書き出すかダウンロードしてください。',
  calendarTooOld: '古い vCalendar 形式です。iCalendar（.ics）形式で書き出してください。',
  calendarTooLarge: 'ファイルが {{limit, number}} MB を超えています。期間を分けて書き出してください。',
  tooManyToImport: '予定が{{limit, number}}件を超えています。期間を分けて書き出してください。',
  calendarTooComplex: '読み込みに時間がかかりすぎました。範囲を小さくして書き出してください。',
};
