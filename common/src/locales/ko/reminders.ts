export const strings = {
  title: '미리 알림',
  change: '변경',
  changeLabel: '미리 알림 변경',
  none: '미리 알림 없음',
  muted: '미리 알림이 꺼져 있어요',
  dayBefore: '전날',
  onPhone: '나에게만 적용돼요. 참석 또는 미정일 때 이 휴대폰에서 울려요.',
  inBrowser: '나에게만 적용돼요. 알림함으로 오고, 첫 알림은 이메일로도 와요.',
};

export const errors = {};
