export const strings = {
  firstOnly_other: '一度に追加できるのは{{count}}枚までのため、最初の{{count}}枚を選びました。',
  notKept_other:
    '{{count}}枚の写真を端末に保存できませんでした。空き容量を増やして、もう一度追加してください。',
  saved_other: '写真を{{count}}枚保存しました',
  savedSome: '{{total, number}}枚中{{done, number}}枚を保存しました。{{reason}}',
  fetchedSome: '{{total, number}}枚中{{done, number}}枚のみ取得できました。{{reason}}',
  files: {
    ready_other: '写真{{count}}枚の準備ができました',
    saveOrShare: '保存または共有',
    share: '共有',
    downloading: 'ダウンロードを開始しました。届かない場合は、SafariかChromeでPorchlightを開いてください。',
    notSaved: '何も保存されていません',
  },
  missing: 'サーバーにありません',
  accessOff: {
    title: '写真へのアクセスがオフです',
    message: '写真を保存するには、設定でPorchlightに写真ライブラリへの追加を許可してください。',
  },
};

export const errors = {
  notAPhoto: 'このファイルは写真ではありません。JPEG、PNG、WebP、AVIF、HEIC、GIFが使えます。',
  photoDamaged: 'この写真は壊れているか途中で切れているため、開けません。',
  photoTooLarge: 'この写真は{{limit, number}} MBを超えています。',
  photoTooManyPixels: 'この写真は、この形式の上限である{{limit, number}}メガピクセルを超えています。',
  photoStorageFull:
    '写真が上限の{{limit, number}} GBに達しました。投稿から写真を削除して、空きを作ってください。',
  photoMissing: 'この写真のファイルがサーバーにありません。管理者に連絡してください。',
  serverStorageFull: 'サーバーに写真を保存する空きがありません。管理者に連絡し、後でもう一度お試しください。',
  photoNotOnDevice: 'この写真はもうこの端末にありません。削除して、もう一度追加してください。',
};
