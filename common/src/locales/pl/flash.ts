export const words = {};

export const errors = {
  flashQuotaSpent: 'Limit {{limit, number}} zdjęć flash na ten miesiąc został wykorzystany.',
};
