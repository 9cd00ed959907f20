export const strings = {
  newRelease: 'A new version of Porchlight is ready.',
  invitePreview: "You're invited to a group on Porchlight",
  install: {
    title: 'Keep Porchlight on your home screen',
    prompt: 'It opens in one tap, even offline.',
    share: "Open your browser's Share menu, then tap “Add to Home Screen”.",
    menu: "Open your browser's menu, then tap “Add to Home screen”.",
    action: 'Add to home screen',
  },
};

export const errors = {};
