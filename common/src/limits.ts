/** Limits that several areas share. An area's own limits stand beside its contract. */
export const limits = {
  pageSize: 20,
  cursorLength: 300,
  jsonBodyBytes: 64 * 1024,
  socketFrameBytes: 32 * 1024,
  firstYear: 1900,
  lastYear: 2199,
  photosPerPick: 20,
  maxCornerRadius: 32,
} as const;

export const plans = {
  free: { flashPhotosPerMonth: 100, customThemes: 1, profilesPerGroup: 1 },
  premium: { flashPhotosPerMonth: 1000, trialDays: 7 },
} as const;
