/** The native halves of the picker, the compressor and the photo library, for tests to steer. */
export const mockPhotoNatives = {
  launchPicker: jest.fn(async (_options: object): Promise<object> => ({ canceled: true, assets: null })),
  compress: jest.fn(async (uri: string, _options: object) => uri),
  requestAccess: jest.fn(async (_writeOnly: boolean) => ({ granted: true })),
  createAsset: jest.fn(async (_uri: string) => undefined),
};

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: mockPhotoNatives.launchPicker,
}));

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ image_compress: mockPhotoNatives.compress }) },
}));

jest.mock('../../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  Asset: Object.assign(class {}, { create: mockPhotoNatives.createAsset }),
  Album: class {},
  Query: class {},
  requestPermissionsAsync: mockPhotoNatives.requestAccess,
}));
