import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { EditorHost } from '../../editor';
import { PhoneEditorPage } from './PhoneEditorPage';

export const phoneEditor: EditorHost = {
  Page: PhoneEditorPage,
  // The page has no access to the phone's files.
  async fontAddress(asset) {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },
};
