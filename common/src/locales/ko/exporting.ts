export const strings = {
  blog: {
    action: '블로그 내보내기',
    pick: '블로그 내보내기',
    detail: '모든 글과 사진을 오프라인으로',
    intro:
      '모든 글을 테마, 사진, 댓글과 함께 zip 파일로 받아요. 압축을 풀고 브라우저에서 index.html을 여세요.',
    file: '{{name}} 블로그',
    noGroups: '그룹에 참여하면 블로그 사본을 보관할 수 있어요.',
  },
  mine: {
    action: '내 데이터 내보내기',
    detail: '내가 쓴 글, 사진, 투표, 캘린더',
    file: '내 Porchlight 데이터',
    readMe:
      'Porchlight의 내 데이터예요. 계정 정보와 참여 중인 그룹에 올린 내용이 들어 있어요. .json 파일은 텍스트 편집기로 열 수 있고 시간은 UTC 기준이에요. calendar.ics는 캘린더 앱에서 열 수 있어요. 사진은 photos 폴더에 mediaId 이름으로 들어 있어요.',
  },
  progress: '내보내는 중… {{percent}}%',
  failed: '내보내기를 마치지 못했어요',
  offline: '연결이 필요해요',
  missingPhotos:
    '다음 사진은 서버에 파일이 없어 포함되지 않았어요. 서버 관리자가 백업에서 복구할 수도 있어요.',
  book: {
    open: '책으로 읽거나 인쇄하기',
    contents: '차례',
    hint: '이 페이지를 책으로 만들려면 배경 그래픽을 켜고 인쇄하거나 PDF로 저장하세요.',
  },
  page: {
    saved: '{{date}} Porchlight에서 저장함',
    posts_other: '글 {{count}}개',
    photo: '사진 {{number}}',
    missingPhoto: '{{photo}}: 서버에 파일이 없어요.',
    hearts: '하트: {{names}}',
  },
};

export const errors = {};
