export const strings = {
  heading: '캘린더 팔로우',
  help: 'Google, iCloud, Outlook이나 동호회 캘린더를 늘 최신으로 볼 수 있어요. 읽기 전용이고 알림은 울리지 않아요. 일정 겹침 확인과 공유 중인 바쁜 시간에 쓰이며, 일정 내용은 나만 봐요.',
  offline: '다시 온라인이 되면 팔로우할 수 있어요.',
  add: '주소로 추가',
  action: '팔로우',
  address: '캘린더 주소',
  name: '이름(선택)',
  secret: '주소는 비밀로 보관되고 다시 표시되지 않아요.',
  service: '캘린더 서비스',
  steps: {
    Google: {
      open: '컴퓨터에서 Google 캘린더 설정을 열고 캘린더를 고르세요.',
      copy: '‘캘린더 통합’에서 iCal 형식의 비공개 주소를 복사하세요.',
    },
    iCloud: {
      open: 'Apple 캘린더 앱에서 캘린더 목록을 열고 내 캘린더의 세부 정보로 가세요.',
      copy: '‘공개 캘린더’를 켜고 링크를 복사하세요. 링크를 아는 사람은 누구나 볼 수 있어요.',
    },
    Outlook: {
      open: '웹용 Outlook에서 설정, 일정, ‘공유 일정’을 차례로 여세요.',
      copy: '‘일정 게시’에서 내 일정을 게시하고 ICS 링크를 복사하세요.',
    },
  },
  unnamed: '팔로우한 캘린더',
  added: '‘{{name}}’ 캘린더를 팔로우해요.',
  caption: '팔로우 중',
  hourly: '약 한 시간마다 새로 고쳐져요.',
  refreshed: '새로 고침: {{when}}',
  keptCopy: '마지막으로 받은 내용을 보여 드려요.',
  skipped_other: '{{count, number}}개는 읽지 못했어요',
  options: '{{name}} 옵션',
  refresh: '지금 새로 고침',
  upToDate: '‘{{name}}’ 캘린더는 최신이에요.',
  stop: '팔로우 중지',
  stopTitle: '‘{{name}}’ 팔로우를 중지할까요?',
  stopMessage: 'Porchlight 캘린더에서 일정이 사라져요. 원래 캘린더는 그대로예요.',
  entry: '{{name}} · 읽기 전용',
  feed: {
    label: '개인 일정도 포함',
    title: '개인 일정도 포함할까요?',
    message: '주소를 아는 사람은 장소와 메모까지 볼 수 있어요. 팔로우한 캘린더는 들어가지 않아요.',
    action: '포함하기',
  },
};

export const errors = {
  badCalendarAddress: 'https:// 또는 webcal://로 시작하는 주소를 붙여 넣으세요.',
  addressNotPublic: '공개 인터넷 주소가 아니라서 팔로우할 수 없어요.',
  followUnreachable: '캘린더 서비스가 제대로 응답하지 않았어요. 나중에 다시 해 보세요.',
  followGone: '주소가 틀렸거나 비공개이거나 더 이상 쓰이지 않아요. 캘린더에서 다시 복사하세요.',
  followNotACalendar:
    '이 주소에서 온전한 iCal 캘린더를 받지 못했어요. iCal이나 ICS라고 표시된 주소를 찾아보세요.',
  followEmpty: '캘린더가 비어 있는 채로 왔어요.',
  followTooLarge: '캘린더가 너무 커서 팔로우할 수 없어요.',
  tooManyFollows: '캘린더는 {{limit}}개까지 팔로우할 수 있어요. 먼저 하나를 중지하세요.',
  followedEvent: '팔로우한 캘린더의 일정이에요. 원래 캘린더에서 바꾸세요.',
};
