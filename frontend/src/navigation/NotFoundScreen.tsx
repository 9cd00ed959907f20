import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { useWayToGroups } from '../components/useWayToGroups';
import type { ScreenProps } from '../utils/routes';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactNode {
  const { t } = useTranslation();
  const wayToGroups = useWayToGroups();
  return (
    <Screen>
      <Header title={t('general.lost.title')} onBack={navigation.goBack} />
      <EmptyState icon={Signpost} text={t('general.lost.text')} action={wayToGroups} />
    </Screen>
  );
}
