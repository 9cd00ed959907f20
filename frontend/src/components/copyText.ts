import { setStringAsync } from 'expo-clipboard';
import { translator } from '../utils/language';
import { showToast, type Toast } from './feedback';

/** Says `done` once the text is on the clipboard, or else that it failed. */
export async function copyText(text: string, done: string, action?: Toast['action']): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showToast(done, action);
  else showToast(translator.t('errors.deviceFault'));
}
