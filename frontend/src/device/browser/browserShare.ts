import type { Device } from '../Device';

async function share(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasClosed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasClosed) throw error;
  }
}

export const browserShare: Device['share'] = 'share' in navigator ? share : undefined;
