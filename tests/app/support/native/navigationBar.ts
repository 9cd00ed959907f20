export const mockNavigationBar = { setStyle: jest.fn() };

Object.assign(globalThis.expo.modules, { ExpoNavigationBar: mockNavigationBar });
