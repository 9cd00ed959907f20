import { Asset } from 'expo-asset';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import type * as Core from '../../screens/editor/page';
import type { EditorHost, EditorPageProps } from '../editor';
import { BrowserPhoto } from './BrowserPhoto';
import { reloadIfOutdated } from './releases';

let loadedCore: typeof Core | undefined;

/** Tiptap is large, so it stays out of the first load. */
const loadCore = async (): Promise<typeof Core> => (loadedCore = await import('../../screens/editor/page'));

const column: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};

function BrowserEditorPage({ onReady, onEvent, children }: EditorPageProps): ReactNode {
  const { t } = useTranslation();
  const root = useRef<HTMLDivElement>(null);
  const [core, setCore] = useState<typeof Core | 'loading' | 'failed'>(loadedCore ?? 'loading');
  const announce = useEffectEvent(onReady);
  const pass = useEffectEvent(onEvent);

  useEffect(() => {
    if (core === 'loading') loadCore().then(setCore, () => setCore('failed'));
    if (typeof core === 'string' || !root.current) return;
    const { send, close } = core.mountEditor(
      root.current,
      (event) => pass(event),
      (pictures) => pass({ type: 'photosPasted', files: pictures.map((blob) => new BrowserPhoto(blob)) }),
    );
    announce(send);
    return close;
  }, [core]);

  // A tab that has outlived its release can only reload, which the stored draft survives.
  const retry = (): void => void reloadIfOutdated().then(() => setCore('loading'));

  return (
    <div style={column}>
      <div style={column}>
        {core === 'loading' && <Skeleton heights={[38, 28, 120]} />}
        {core === 'failed' && (
          <EmptyState
            icon={CloudOff}
            text={t('errors.unreachable')}
            action={{ label: t('general.retry'), onPress: retry }}
          />
        )}
        <div ref={root} />
      </div>
      {/* A press on the toolbar must leave the caret, and so the keyboard, where it is. */}
      <div onMouseDown={(event) => event.preventDefault()}>{children}</div>
    </div>
  );
}

export const browserEditor: EditorHost = {
  Page: BrowserEditorPage,
  fontAddress: async (asset) => Asset.fromModule(asset).uri,
  // If this fails, opening the editor tries again and says so.
  fetchAhead: () => void loadCore().catch(() => undefined),
};
