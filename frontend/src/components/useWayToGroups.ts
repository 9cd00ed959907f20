import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toGroups } from '../utils/routes';

/** An empty state's action that leads to the Groups tab. */
export function useWayToGroups(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('general.toGroups'), onPress: () => navigation.navigate(...toGroups()) };
}
