export const mockAppleSheet = jest.fn();

jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  requestAsync: (options: object) => mockAppleSheet(options),
}));
