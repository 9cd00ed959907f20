import { Asset } from 'expo-asset';
import type { EditorHost } from '../../editor';
import { BrowserEditorPage, loadCore } from './BrowserEditorPage';

export const browserEditor: EditorHost = {
  Page: BrowserEditorPage,
  fontAddress: async (asset) => Asset.fromModule(asset).uri,
  // If this fails, opening the editor tries again and says so.
  fetchAhead: () => void loadCore().catch(() => undefined),
};
