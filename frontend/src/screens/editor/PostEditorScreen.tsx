import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { afterPaint } from '../../utils/afterPaint';
import type { ScreenProps } from '../../utils/routes';
import { DraftSessionProvider } from './sessionContext';
import { useOpenedSession } from './useOpenedSession';
import { Workbench } from './Workbench';

export function PostEditorScreen(props: ScreenProps<'PostEditor'>): ReactNode {
  const { navigation } = props;
  const opening = useOpenedSession(props);
  // The header answers the tap, and the editor follows it.
  const session = useDeferredValue(opening.data ?? null, null);
  // With the draft's id in the address, a reload comes back to it.
  useEffect(
    () => (session ? afterPaint(() => navigation.setParams({ draftId: session.draft.id })) : undefined),
    [navigation, session],
  );
  if (session) {
    return (
      <DraftSessionProvider value={session}>
        <Workbench />
      </DraftSessionProvider>
    );
  }
  return (
    <Screen>
      <Header closes onBack={navigation.goBack} />
      <Loaded query={opening} skeleton={[38, 28, 120]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
