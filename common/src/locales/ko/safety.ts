export const strings = {
  links: {
    privacy: '개인정보',
    terms: '이용약관',
    contact: '문의',
    accepting: '로그인하면 이용약관에 동의하게 돼요.',
  },
  commentOptions: '{{name}}님의 댓글 옵션',
  photoOptions: '사진 옵션',
  report: {
    kinds: {
      message: '메시지 신고',
      post: '글 신고',
      comment: '댓글 신고',
      flashPhoto: '사진 신고',
      profile: '프로필 신고',
    },
    note: '신고는 Porchlight 운영자에게 전달돼요. 누가 신고했는지 {{name}}님에게 알리지 않아요.',
    reason: '신고 이유(선택)',
    alsoBlock: '{{name}}님 차단하기',
    blockDetail: '이 사람이 쓰고 공유한 내용이 보이지 않아요.',
    send: '신고 보내기',
    sent: '신고를 보냈어요. 고마워요.',
    sentAndBlocked: '신고를 보내고 {{name}}님을 차단했어요.',
  },
  block: {
    action: '{{name}}님 차단',
    title: '{{name}}님을 차단할까요?',
    message:
      '모든 그룹에서 이 사람의 메시지, 글, 댓글, 사진이 보이지 않으며 상대에게는 알리지 않아요. 이 사람이 만든 투표와 모임은 계속 보이고, 표도 그대로 집계돼요.',
    confirm: '차단',
    done: '{{name}}님을 차단했어요',
    tag: '차단됨',
  },
  unblock: {
    action: '{{name}}님 차단 해제',
    short: '차단 해제',
    done: '{{name}}님의 차단을 해제했어요',
  },
  blocked: {
    title: '차단한 사람',
    intro: '이 사람들이 쓰고 공유한 내용은 보이지 않으며 상대에게는 알리지 않아요. 표는 그대로 집계돼요.',
    since: '{{date}}부터',
    empty: '차단한 사람이 없어요. 그룹의 멤버에서 이름 옆 메뉴를 열어 차단할 수 있어요.',
  },
  reset: {
    action: '이름과 사진 지우기',
    title: '{{name}}님의 이름과 사진을 지울까요?',
    message: '기본 이름으로 그룹에 남고, 본인이 새로 정할 수 있어요.',
    plainName: '멤버 {{number}}',
  },
  deletePoll: {
    action: '모두에게서 삭제',
    title: '‘{{title}}’ 항목을 삭제할까요?',
    message: '표, 채팅, 알림도 함께 삭제되며 아무에게도 알리지 않아요. 되돌릴 수 없어요.',
    endsRepeat: '남은 마지막 날짜라면 반복도 끝나요.',
  },
};

export const errors = {
  accountSuspended: '정지된 계정이에요. 로그인 화면의 문의에서 연락해 주세요.',
  tooManyReports: '신고는 하루 {{limit}}건까지 보낼 수 있어요. 더 있다면 설정의 문의를 이용해 주세요.',
  tooManyBlocks: '최대 {{limit}}명까지 차단할 수 있어요. 먼저 다른 사람의 차단을 해제해 주세요.',
  cancelFirst: '모두가 알 수 있도록 먼저 이 모임을 취소해 주세요.',
  cancellationUnsent: '아직 취소 메일을 받지 못한 멤버가 있어요. 나중에 다시 시도해 주세요.',
};
