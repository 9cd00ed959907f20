export const words = {};

export const errors = {
  flashQuotaSpent: "You've shared all {{limit, number}} of this month's flash photos.",
};
