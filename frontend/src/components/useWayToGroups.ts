import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { toGroups } from '../utils/routes';

/** An empty state's action that leads to the Groups tab. */
export function useWayToGroups(): { label: string; onPress(): void } | undefined {
  const { t } = useTranslation();
  const navigation = use(NavigationContainerRefContext);
  return navigation && { label: t('general.toGroups'), onPress: () => navigation.navigate(...toGroups()) };
}
