export const strings = {
  newRelease: 'Porchlight 새 버전이 나왔어요.',
  invitePreview: 'Porchlight 그룹에 초대받았어요',
  install: {
    title: 'Porchlight를 홈 화면에 두세요',
    prompt: '오프라인에서도 한 번에 열려요.',
    share: '브라우저의 공유 메뉴를 열고 ‘홈 화면에 추가’를 누르세요.',
    menu: '브라우저 메뉴를 열고 ‘홈 화면에 추가’를 누르세요.',
    action: '홈 화면에 추가',
  },
};

export const errors = {};
