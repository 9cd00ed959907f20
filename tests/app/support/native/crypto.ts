jest.mock('expo-crypto/build/ExpoCrypto', () => require('node:crypto').webcrypto);
