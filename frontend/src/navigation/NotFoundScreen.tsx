import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { useWayToGroups } from '../components/useWayToGroups';
import { useWords } from '../contexts/words';
import type { ScreenProps } from '../utils/routes';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactNode {
  const { t } = useWords();
  const wayToGroups = useWayToGroups();
  return (
    <Screen>
      <Header title={t('general.lost.title')} onBack={navigation.goBack} />
      <EmptyState glyph={Signpost} text={t('general.lost.text')} action={wayToGroups} />
    </Screen>
  );
}
