jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, getRandomValues, randomUUID } = require('node:crypto');
  return {
    getRandomValues,
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});
