export const words = {};

export const errors = {
  flashQuotaSpent: '이번 달 플래시 사진 {{limit, number}}장을 모두 사용했어요.',
};
