import { useDeferredValue, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../utils/routes';
import { DraftSessionProvider } from './sessionContext';
import { useOpenedSession } from './useOpenedSession';
import { Workbench } from './Workbench';

export function PostEditorScreen(props: ScreenProps<'PostEditor'>): ReactNode {
  const opening = useOpenedSession(props);
  // The header answers the tap, and the editor follows it.
  const session = useDeferredValue(opening.data ?? null, null);
  if (session) {
    return (
      <DraftSessionProvider value={session}>
        <Workbench />
      </DraftSessionProvider>
    );
  }
  return (
    <Screen>
      <Header closes onBack={props.navigation.goBack} />
      <Loaded query={opening} skeleton={[38, 28, 120]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
