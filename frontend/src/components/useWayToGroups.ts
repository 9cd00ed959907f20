import { useNavigation } from '@react-navigation/native';
import { useWords } from '../contexts/words';
import { toGroups } from '../utils/routes';

/** An empty state's action that leads to the Groups tab. */
export function useWayToGroups(): { label: string; onPress(): void } {
  const { t } = useWords();
  const navigation = useNavigation();
  return { label: t('general.toGroups'), onPress: () => navigation.navigate(...toGroups()) };
}
