export const strings = {
  answers: {
    yes: '참석',
    maybe: '미정',
    no: '불참',
  },
  attendees: {
    yes: '참석',
    maybe: '미정',
    no: '불참',
    none: '응답 없음',
  },
  question: '참석하나요?',
  banner: '{{when}} · 참석하나요?',
  sending: '응답 보내는 중…',
  whoIsGoing: '참석 현황',
  went_other: '{{count}}명 참석함',
  maybe_other: '{{count}}명 미정',
  cannot_other: '{{count}}명 불참',
  noAnswers: '아직 아무도 응답하지 않았어요',
  now: '진행 중',
  today: '오늘',
  tomorrow: '내일',
  inDays_other: '{{count}}일 후',
  openPlace: '지도에서 {{place}} 열기',
  howWeVoted: '투표 결과',
  restWhenOnline: '메모, 참석 현황, 채팅은 다시 연결되면 보여요.',
  noPost: '아직 글이 없어요',
  posts: '글',
  sections: {
    needsMe: '내 응답 필요',
    coming: '다가오는 모임',
    rest: '이전',
  },
  repeat: {
    note: '회차마다 응답과 채팅이 따로 있어요. 다음 몇 회는 미리 만들어져요.',
    replaces:
      '다음 회차부터 이 모임의 제목, 시간, 장소, 메모가 적용되고 응답은 유지돼요. 반복하는 날에 더는 해당하지 않는 회차는 취소돼요.',
    skip: '이번만 건너뛰기',
    skipTitle: '{{day}} 모임을 건너뛸까요?',
    skipNote: '모두의 캘린더에서 사라져요. 다른 회차는 그대로예요.',
    end: '반복 끝내기',
    endTitle: '이번을 마지막으로 할까요?',
    endNote: '다음 회차부터는 모두의 캘린더에서 사라져요.',
  },
};

export const errors = {};
