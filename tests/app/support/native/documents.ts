/** The native halves of the document picker and the share sheet, for tests to steer. */
export const mockDocumentNatives = {
  getDocumentAsync: jest.fn(async (_options: object): Promise<object> => ({ canceled: true, assets: null })),
  shareAsync: jest.fn(async (_uri: string, _options: object) => undefined),
};

jest.mock(
  '../../../../node_modules/expo-document-picker/build/ExpoDocumentPicker',
  () => mockDocumentNatives,
);
jest.mock('../../../../node_modules/expo-sharing/build/SharingNativeModule', () => mockDocumentNatives);
