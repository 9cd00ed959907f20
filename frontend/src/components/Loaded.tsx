import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../utils/appState';
import { describeError, isMissing } from '../utils/errors';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { useWayToGroups } from './useWayToGroups';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  /** The heights of the blocks shown while loading. */
  skeleton?: number[];
  children(data: Data): ReactNode;
}

/** Draws a query's data, cached or fresh, or else its loading, error or offline state. */
export function Loaded<Data>({
  query: { data, error, refetch },
  skeleton,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const wayToGroups = useWayToGroups();
  const retry = { label: t('general.retry'), onPress: refetch };
  if (isMissing(error))
    return <EmptyState icon={DoorClosed} text={describeError(error, t)} action={wayToGroups} />;
  if (data !== undefined) return children(data);
  if (!online) return <EmptyState icon={CloudOff} text={t('general.offlineEmpty')} />;
  if (error) return <EmptyState icon={TriangleAlert} text={describeError(error, t)} action={retry} />;
  return <Skeleton heights={skeleton} />;
}
