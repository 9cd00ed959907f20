export const words = {};

export const errors = {
  flashQuotaSpent: '今月のフラッシュ写真{{limit, number}}枚をすべて使いました。',
};
