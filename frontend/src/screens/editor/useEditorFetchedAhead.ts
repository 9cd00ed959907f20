import { SECOND } from '@porchlight/common/durations';
import { useEffect } from 'react';
import { useDevice } from '../../contexts/device';
import { useOnline } from '../../utils/appState';

const ONCE_SETTLED = 3 * SECOND;

/** Downloads the editor once the app has opened, so that a post can be started offline from any screen. */
export function useEditorFetchedAhead(): void {
  const { editor } = useDevice();
  const online = useOnline();
  useEffect(() => {
    if (!online || !editor.fetchAhead) return;
    const timer = setTimeout(editor.fetchAhead, ONCE_SETTLED);
    return () => clearTimeout(timer);
  }, [editor, online]);
}
