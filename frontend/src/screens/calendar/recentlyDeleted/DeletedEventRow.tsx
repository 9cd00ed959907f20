import type { DeletedEvent } from '@porchlight/common/contracts/events';
import { DAY } from '@porchlight/common/durations';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { confirm, showError, showToast } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { useWrite } from '../../../services/client/useWrite';
import { useEventWrites } from '../../../services/events';
import { space } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import { useDates } from '../../../utils/dates';
import { useNow } from '../../../utils/serverClock';
import { joinFacts } from '../../../utils/text';

export function DeletedEventRow({ event }: { event: DeletedEvent }): ReactNode {
  const { id, title, place, start, allDay, repeats, scope, deletedAt, expiresAt } = event;
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const writes = useEventWrites();
  const restoring = useWrite({
    mutationFn: () => writes.restore(id),
    onSuccess: () => showToast(t('events.restored')),
    onError: (error) => showError(error),
  });
  const erasing = useWrite({ mutationFn: () => writes.erase(id), onError: (error) => showError(error) });
  // The row stays until the list has been fetched again.
  const isRestoring = restoring.isPending || restoring.isSuccess;
  const isLocked = !useOnline() || erasing.isPending || erasing.isSuccess;
  const daysLeft = Math.ceil((Date.parse(expiresAt) - Math.max(useNow(), Date.parse(deletedAt))) / DAY);

  async function erase(): Promise<void> {
    const agreed = await confirm({
      title: t('events.deleted.eraseTitle', { title }),
      message: t('events.deleted.eraseMessage'),
      action: t('events.deleted.erase'),
      danger: true,
    });
    if (agreed) erasing.mutate();
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          {joinFacts(allDay ? dates.day(start) : dates.when(start), place)}
        </Text>
        <Text variant="meta">
          {joinFacts(
            repeats && t(`events.deleted.${scope}`),
            t('events.deleted.daysLeft', { count: Math.max(daysLeft, 0) }),
          )}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          variant="plain"
          label={t('events.deleted.restore')}
          aria-label={t('events.deleted.restoreOne', { title })}
          loading={isRestoring}
          disabled={isLocked}
          onPress={() => restoring.mutate()}
        />
        <IconButton
          icon={Trash}
          size={20}
          tone="danger"
          label={t('events.deleted.eraseOne', { title })}
          disabled={isLocked || isRestoring}
          onPress={erase}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
}));
