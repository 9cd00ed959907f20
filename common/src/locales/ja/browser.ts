export const strings = {
  newRelease: 'Porchlightの新しいバージョンがあります。',
  invitePreview: 'Porchlightのグループに招待されています',
  install: {
    title: 'Porchlightをホーム画面に',
    prompt: 'オフラインでもワンタップで開けます。',
    share: 'ブラウザの共有メニューを開き、「ホーム画面に追加」をタップします。',
    menu: 'ブラウザのメニューを開き、「ホーム画面に追加」をタップします。',
    action: 'ホーム画面に追加',
  },
};

export const errors = {};
