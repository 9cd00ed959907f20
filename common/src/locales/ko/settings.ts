export const strings = {
  name: '이름',
  changeName: '이름 바꾸기',
  nameHint: '새로 참여하는 그룹에서 이 이름을 써요. 이미 참여한 그룹에서는 그룹별 프로필에서 바꿀 수 있어요.',
  inGroups: '내 그룹에서',
  profiles: '그룹별 프로필',
  notifications: '알림',
  appearance: '언어와 화면',
  language: '언어',
  otherCalendars: '다른 캘린더',
  subscription: '구독',
  cancelInStore: '변경이나 해지는 구독한 스토어에서 할 수 있어요.',
  yourData: '내 데이터',
  account: '계정',
  signOut: '로그아웃',
  signOutEverywhere: '모든 기기에서 로그아웃',
};

export const errors = {};
