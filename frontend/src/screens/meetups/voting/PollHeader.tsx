import type { Poll } from '@porchlight/common/contracts/polls';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/feedback';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { useDeletePollItem, usePollRights, useSharePoll } from '../../../features/meetups/pollActions';
import { useMembers } from '../../../services/groups';
import { useCancelPoll } from '../../../services/polls';
import { space, typeScale } from '../../../theme/scales';
import { useColumnWidth } from '../../../utils/layout';
import { useNow } from '../../../utils/serverClock';
import { joinFacts, useRoughWidth } from '../../../utils/text';
import { useWithMyVotes } from '../pendingWrites';
import { describeTurnout, stageOf } from '../pollStatus';
import { ConfirmSheet } from './ConfirmSheet';

const ROOM_FOR_TITLE_AND_WORD = 350;
const BESIDE_THE_TITLE = 190;

export function PollHeader({ saved }: { saved: Poll }): ReactNode {
  const roughWidthOf = useRoughWidth();
  const { poll } = useWithMyVotes(saved);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const width = useColumnWidth();
  const isNarrow = width < ROOM_FOR_TITLE_AND_WORD;
  const { id: pollId, groupId, title, state } = poll;
  const members = useMembers(groupId).data;
  const cancelling = useCancelPoll(pollId);
  const deleteItem = useDeletePollItem(poll);
  const [sheet, setSheet] = useState<'menu' | 'confirm'>();
  const closeSheet = (): void => setSheet(undefined);

  const { mayEdit, maySettle } = usePollRights(groupId, poll);
  const share = { label: t('meetups.share.action'), icon: Share2, onPress: useSharePoll(poll) };
  const stage = stageOf(poll, now);
  const mayConfirm = maySettle && (stage === 'voting' || stage === 'closed');
  const subtitle = [
    stage !== 'voting' && t(`meetups.${stage}`),
    stage !== 'past' && stage !== 'cancelled' && members && describeTurnout(poll, members.length, now, t),
  ];

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('meetups.cancel.title', { title }),
      message: t('meetups.cancel.pollNote'),
      action: t('meetups.cancel.poll'),
      cancelLabel: t('meetups.cancel.keep'),
      danger: true,
    });
    if (isSure) cancelling.mutate();
  }

  return (
    <>
      <Header
        title={title}
        dense={isNarrow || roughWidthOf(title, typeScale.heading.fontSize) > width - BESIDE_THE_TITLE}
        subtitle={joinFacts(...subtitle)}
        onBack={navigation.goBack}
      >
        {mayConfirm &&
          (isNarrow ? (
            <IconButton
              icon={CalendarCheck}
              tone="accent"
              label={t('meetups.confirm.open')}
              onPress={() => setSheet('confirm')}
            />
          ) : (
            <Button
              compact
              variant="plain"
              label={t('meetups.confirm.open')}
              onPress={() => setSheet('confirm')}
              style={styles.confirm}
            />
          ))}
        {!mayConfirm && state !== 'cancelled' && <IconButton {...share} />}
        <IconButton icon={EllipsisVertical} label={t('general.more')} onPress={() => setSheet('menu')} />
      </Header>
      <InlineError error={state !== 'cancelled' && cancelling.error} style={styles.error} />
      <ConfirmSheet poll={poll} open={sheet === 'confirm' && mayConfirm} onClose={closeSheet} />
      <MenuSheet
        open={sheet === 'menu'}
        onClose={closeSheet}
        title={title}
        items={[
          state === 'open' &&
            mayEdit && {
              label: t('meetups.editPoll'),
              icon: Pencil,
              onPress: () => navigation.navigate('PollEditor', { groupId, pollId }),
            },
          mayConfirm && share,
          {
            label: t('meetups.planAgain'),
            icon: Repeat,
            onPress: () => navigation.navigate('PollEditor', { groupId, againPollId: pollId }),
          },
          maySettle &&
            state !== 'cancelled' && {
              label: t('meetups.cancel.poll'),
              icon: CalendarX,
              danger: true,
              onPress: cancel,
            },
          deleteItem,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirm: { maxWidth: '40%', paddingHorizontal: space.xs },
  error: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
