export const strings = {
  title: '채팅',
  message: '메시지',
  empty: '아직 메시지가 없어요. 먼저 말을 건네 보세요.',
  notSaved: '이전 메시지는 다시 연결되면 보여요.',
  raise: '채팅 펼치기',
  lower: '후보와 내 일정 보기',
  newMessages: '새 메시지',
  unread_other: '새 메시지 {{count}}',
  toNewest: '최신 메시지로 이동',
  sending: '보내는 중…',
  waiting: '대기 중 · 연결되면 보내요',
  notSent: '보내지 못했어요. 눌러서 이유 보기',
  notStored: '기기에 공간이 없어요. 전송될 때까지 Porchlight를 열어 두세요.',
  refused: {
    vote: '‘{{title}}’ 투표가 반영되지 않았어요',
    message: '‘{{title}}’에 보내지 못했어요',
    removed: '더 이상 그 그룹의 멤버가 아니에요.',
    copy: '내용 복사',
    copied: '복사했어요',
    keep: '일단 보관',
    ok: '확인',
  },
};

export const errors = {};
