export const strings = {
  title: '계정 삭제',
  intro: '모든 기기에 바로 적용되며 되돌릴 수 없어요.',
  owned: {
    caption: '먼저 소유한 그룹 정리',
    action: '넘겨주거나 삭제하세요',
    note: '소유한 그룹이 없어야 계정을 삭제할 수 있어요.',
  },
  whatHappens: '이렇게 돼요',
  goes: {
    title: '영구 삭제되는 것',
    text: '이름, 이메일 주소, 프로필과 프로필 사진, 투표, 개인 일정, 테마, 플래시 사진, 임시 글.',
  },
  stays: {
    title: '그룹에 남는 것',
    keep: '메시지, 댓글, 만든 투표, 글은 ‘{{name}}’ 이름으로 남아요.',
    delete: '메시지, 댓글, 만든 투표는 ‘{{name}}’ 이름으로 남아요.',
  },
  before: '떠나기 전에',
  postsToo: {
    title: '내 글도 삭제',
    text: '글에 실린 사진과 그 사진의 댓글도 함께 삭제돼요.',
  },
  subscription: '구독은 해지되지 않아요. 구독한 스토어에서 해지해 주세요.',
  action: '내 계정 삭제',
  confirm: {
    title: '계정을 삭제할까요?',
    keep: '글은 이름 없이 남아요. 되돌릴 수 없어요.',
    delete: '글과 사진도 함께 삭제돼요. 되돌릴 수 없어요.',
    action: '영구 삭제',
  },
  deleted: '계정이 삭제되었어요',
};

export const errors = {
  ownsGroups: '먼저 소유한 그룹을 모두 넘겨주거나 삭제해 주세요.',
};
