export const strings = {
  subjects: {
    confirmed: '확정: {{title}}, {{when}}',
    changed: '변경: {{title}}, {{when}}',
    cancelled: '취소: {{title}}, {{when}}',
    reminder: '알림: {{title}}, {{when}}',
    digest: '{{groups}}의 새 소식',
  },
  settled: '{{name}}님이 날짜를 정했어요.',
  cancelled: '{{name}}님이 취소했어요.',
  removeByFile: '캘린더에 추가했다면 첨부 파일로 지울 수 있어요.',
  going_other: '참석: {{names}}',
  others: '그 외 {{number}}명',
  closes: '투표 마감: {{when}}',
  vote: '날짜 투표하기',
  answer: '참석 여부 알리기',
  groupDeleted: '이 그룹의 예정된 모임은 취소됐어요. 캘린더에 있다면 지워 주세요.',
  groupRestored: '모임도 함께 돌아왔어요. 어떤 모임이 예정되어 있는지 확인해 보세요.',
  openApp: 'Porchlight 열기',
  openMeetup: '모임 열기',
  openEvent: '일정 열기',
  openInbox: '알림함 열기',
  digestHeading: '그동안의 소식',
  moreInInbox: '알림함에 {{number}}개가 더 있어요.',
  because: {
    member: '{{group}} 멤버에게 보내는 메일이에요.',
    reminder: '알림을 설정해서 보내는 메일이에요.',
    digest: '그룹에 읽지 않은 소식이 있는 날 아침에 보내요.',
  },
  choose: '받을 메일 고르기',
  stop: '메일 그만 받기',
  pages: {
    ask: {
      title: '메일을 그만 받을까요?',
      text: '투표, 모임, 알림, 읽지 않은 소식 메일이 더 이상 오지 않아요. 앱의 알림함에서는 계속 볼 수 있어요.',
    },
    done: {
      title: '메일을 껐어요',
      text: '이제 로그인을 요청할 때만 메일을 보내요. 언제든 다시 켤 수 있어요.',
    },
    unknown: {
      title: '사용할 수 없는 링크예요',
      text: '링크가 잘렸거나 계정이 삭제됐어요. 앱에서도 메일을 끌 수 있어요.',
    },
  },
  settings: {
    title: '이메일',
    note: '앱에서 아직 보지 않은 것만 메일로 보내요. 여기서 끈 투표와 모임은 아침 요약에 담겨요.',
    noAddress: '계정에 이메일 주소가 없어서 메일을 보내지 않아요.',
    refused: '메일을 보낼 수 없어요',
    refusedDetail: '주소가 거부되어 발송을 멈췄어요. 누르면 다시 보내요.',
  },
  topics: {
    polls: '내 응답을 기다리는 투표',
    meetups: '확정, 변경, 취소',
    meetupReminders: '모임 전날',
    eventReminders: '내가 설정한 알림',
    digest: '아침 요약',
  },
};

export const errors = {};
