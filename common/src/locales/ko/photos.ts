export const strings = {
  firstOnly_other: '한 번에 {{count}}장까지 추가할 수 있어 처음 {{count}}장만 골랐어요.',
  notKept_other: '사진 {{count}}장을 기기에 보관하지 못했어요. 공간을 비운 뒤 다시 추가해 주세요.',
  saved_other: '사진 {{count}}장을 저장했어요',
  savedSome: '{{total, number}}장 중 {{done, number}}장을 저장했어요. {{reason}}',
  fetchedSome: '{{total, number}}장 중 {{done, number}}장만 가져왔어요. {{reason}}',
  files: {
    ready_other: '사진 {{count}}장이 준비됐어요',
    saveOrShare: '저장 또는 공유',
    share: '공유',
    downloading: '다운로드를 시작했어요. 파일이 오지 않으면 Safari나 Chrome에서 Porchlight를 열어 주세요.',
    notSaved: '아무것도 저장되지 않았어요',
  },
  missing: '서버에 파일이 없어요',
  accessOff: {
    title: '사진 접근이 꺼져 있어요',
    message: '사진을 저장하려면 설정에서 Porchlight가 사진 보관함에 추가하도록 허용해 주세요.',
  },
};

export const errors = {
  notAPhoto: '사진 파일이 아니에요. JPEG, PNG, WebP, AVIF, HEIC, GIF를 사용해 주세요.',
  photoDamaged: '사진이 손상되었거나 중간에 잘려서 열 수 없어요.',
  photoTooLarge: '사진이 {{limit, number}}MB를 넘어요.',
  photoTooManyPixels: '사진이 이 형식의 한도인 {{limit, number}}메가픽셀을 넘어요.',
  photoStorageFull:
    '사진이 한도인 {{limit, number}}GB를 모두 채웠어요. 글에서 사진을 일부 삭제해 공간을 확보해 주세요.',
  photoMissing: '이 사진의 파일이 서버에 없어요. 서버 관리자에게 알려 주세요.',
  serverStorageFull: '서버에 사진을 저장할 공간이 없어요. 서버 관리자에게 알리고 나중에 다시 시도해 주세요.',
  photoNotOnDevice: '이 사진은 더 이상 기기에 없어요. 삭제한 뒤 다시 추가해 주세요.',
};
