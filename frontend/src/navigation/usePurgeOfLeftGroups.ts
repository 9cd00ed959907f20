import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { use, useEffect, useRef } from 'react';
import { showToast } from '../components/feedback';
import { useDevice } from '../contexts/device';
import { useGroups } from '../services/groups';
import { translator } from '../utils/language';
import { toGroups } from '../utils/routes';

/** When a group leaves my list, drops what the app held of it. My own drafts and unsent words stay. */
export function usePurgeOfLeftGroups(): void {
  const client = useQueryClient();
  const navigation = use(NavigationContainerRefContext);
  const { photos } = useDevice();
  const groups = useGroups().data;
  const before = useRef(groups);
  useEffect(() => {
    if (!groups) return;
    const present = new Set(groups.map(({ id }) => id));
    const gone = before.current?.filter(({ id }) => !present.has(id)) ?? [];
    before.current = groups;
    for (const { id, name } of gone) {
      const predicate = ({ queryKey }: Query): boolean => queryKey[1] === id;
      client.removeQueries({ predicate, type: 'inactive' });
      void client.resetQueries({ predicate });
      const params: { groupId?: string } | undefined = navigation?.getCurrentRoute()?.params;
      if (params?.groupId === id) navigation?.navigate(...toGroups());
      showToast(translator.t('groups.gone', { name }));
    }
    if (gone.length === 0) return;
    // These mix several groups' words, and the image cache cannot drop single pictures.
    for (const topic of ['search', 'notifications']) void client.resetQueries({ queryKey: [topic] });
    void photos.forgetSeen();
  }, [groups, client, navigation, photos]);
}
