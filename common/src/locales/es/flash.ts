export const words = {};

export const errors = {
  flashQuotaSpent: 'Ya has compartido las {{limit, number}} fotos flash de este mes.',
};
