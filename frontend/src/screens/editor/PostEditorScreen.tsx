import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../utils/routes';
import { DraftSessionProvider } from './sessionContext';
import { useOpenedSession } from './useOpenedSession';
import { Workbench } from './Workbench';

export function PostEditorScreen(props: ScreenProps<'PostEditor'>): ReactNode {
  const opening = useOpenedSession(props);
  if (opening.data) {
    return (
      <DraftSessionProvider value={opening.data}>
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
