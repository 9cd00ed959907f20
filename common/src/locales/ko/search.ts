export const strings = {
  box: '글, 채팅, 모임 검색',
  clear: '검색어 지우기',
  invitation: '그 카페, 그 농담, 호숫가의 그날. 모두 여기 있어요.',
  nothing: '‘{{query}}’ 검색 결과가 없어요. 더 짧은 단어로 찾아보세요.',
  everywhere: '전체 검색',
  allGroups: '모든 그룹',
  pickGroup: '검색 범위',
  kinds: {
    post: '글',
    comment: '댓글',
    message: '채팅',
    meetup: '모임',
  },
  locked: {
    title: '그룹에서 나눈 모든 이야기 찾기',
    text: '검색은 프리미엄 기능이에요. 내가 속한 모든 그룹을 한 번에 찾아요.',
    action: '프리미엄 보기',
    post: '제목, 본문, 사진 설명',
    comment: '친구들이 글에 남긴 말',
    message: '기억나는 그 메시지로 바로 이동',
    meetup: '이름이나 만난 장소로',
  },
};

export const errors = {};
