import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../contexts/session';
import { listDrafts, watchDrafts, type Draft } from '../../services/drafts';

interface Drafts {
  data?: Draft[];
  error?: unknown;
}

/** My drafts in a group or in all. They are read only while `watching`, since the editor saves twice a second. */
export function useDrafts(groupId: string | undefined, watching: boolean): Drafts & { refetch(): void } {
  const { userId } = useSession();
  const [drafts, setDrafts] = useState<Drafts>({});
  const refetch = useCallback(() => {
    listDrafts(userId, groupId).then(
      (data) => setDrafts({ data }),
      (error: unknown) => setDrafts({ error }),
    );
  }, [userId, groupId]);
  useEffect(() => {
    if (!watching) return;
    refetch();
    return watchDrafts(refetch);
  }, [refetch, watching]);
  return { ...drafts, refetch };
}
