import type { Device } from '../Device';

/** Gives false when the user closed the sheet. */
export async function share(data: ShareData): Promise<boolean> {
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return false;
    throw error;
  }
}

export const browserShare: Device['share'] =
  'share' in navigator ? async (text) => void (await share({ text })) : undefined;
