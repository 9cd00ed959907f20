import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { use, useEffect, useRef } from 'react';
import { showToast } from '../components/feedback';
import { useDevice } from '../contexts/device';
import type { DataKey } from '../services/client/queries';
import { useGroups, wasGroupDeleted } from '../services/groups';
import { i18n } from '../utils/i18n';
import { toGroups } from '../utils/routes';

/** A meetup's calendar entry is asked for without its group, so only its data tells. */
function groupOf({ queryKey, state }: Query): string | null | undefined {
  const [topic, groupId] = queryKey as DataKey;
  return topic === 'calendar' ? (state.data as { groupId?: string } | undefined)?.groupId : groupId;
}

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
      const params: { groupId?: string } | undefined = navigation?.getCurrentRoute()?.params;
      if (params?.groupId === id) navigation?.navigate(...toGroups());
      void wasGroupDeleted(id).then((deleted) =>
        showToast(i18n.t(deleted ? 'groups.deleted.notice' : 'groups.gone', { name })),
      );
    }

    // This goes by what is held, since the app may have closed between storing the shorter list and the purge.
    const predicate = (query: Query): boolean => {
      const groupId = groupOf(query);
      return !!groupId && !present.has(groupId) && query.state.data !== undefined;
    };
    if (gone.length === 0 && client.getQueryCache().findAll({ predicate }).length === 0) return;
    client.removeQueries({ predicate, type: 'inactive' });
    for (const { queryKey } of client.getQueryCache().findAll({ predicate }))
      void client.resetQueries({ queryKey, exact: true });
    // These mix several groups' words, and the image cache cannot drop single pictures.
    for (const topic of ['search', 'notifications', 'posts'])
      void client.resetQueries({ queryKey: [topic, null] });
    void photos.clearCache({ keepsRunningExports: true });
  }, [groups, client, navigation, photos]);
}
