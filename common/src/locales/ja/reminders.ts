export const strings = {
  title: 'リマインダー',
  change: '変更',
  changeLabel: 'リマインダーを変更',
  none: 'リマインダーなし',
  muted: 'リマインダーはミュート中',
  dayBefore: '前日',
  onPhone: '自分だけの設定です。参加または未定の間、このスマートフォンで鳴ります。',
  inBrowser: '自分だけの設定です。お知らせに届き、最初の1件はメールでも届きます。',
};

export const errors = {};
