import type { SharedPoll } from '@porchlight/common/contracts/polls';
import { confirmedOption, maySettle } from '@porchlight/common/rules/polls';
import { appPath, screenPath } from '@porchlight/common/rules/screenPaths';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { confirm, copyText, showError } from '../../components/feedback';
import type { MenuItem } from '../../components/MenuSheet';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { useGroup } from '../../services/groups';
import { useDeletePoll } from '../../services/polls';
import { useDates } from '../../utils/dates';
import { describeOption } from './optionLabels';

interface PollRights {
  /** Change an open poll. Everyone else may only suggest dates. */
  mayEdit: boolean;
  /** Confirm or cancel it, and change it once it is confirmed. */
  maySettle: boolean;
}

/** Without a poll, these are my rights over one that I start. */
export function usePollRights(groupId: string, poll?: SharedPoll): PollRights {
  const { userId } = useSession();
  const group = useGroup(groupId).data;
  const isCreator = !poll || poll.creator?.userId === userId;
  return { mayEdit: isCreator || group?.role === 'owner', maySettle: !!group && maySettle(group, isCreator) };
}

/** Hands a line and a link to the share sheet, or else to the clipboard. The link opens for members only. */
export function useSharePoll(poll: SharedPoll): () => void {
  const { t } = useTranslation();
  const dates = useDates();
  const { serverUrl, share } = useDevice();
  return () => {
    const { id, groupId, title } = poll;
    const link = serverUrl + appPath(screenPath('Poll', { groupId, pollId: id }));
    const chosen = confirmedOption(poll);
    const text = chosen
      ? t('meetups.share.meetup', { title, link, when: describeOption(chosen, dates, t) })
      : t('meetups.share.poll', { title, link });
    (share ? share(text) : copyText(text, t('meetups.share.copied'))).catch(showError);
  };
}

/** For the owner, in the menu of a poll that is open or cancelled. */
export function useDeletePollItem({ id, groupId, title, state, repeat }: SharedPoll): MenuItem | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useGroup(groupId).data?.role === 'owner';
  const deleting = useDeletePoll(groupId);

  async function remove(): Promise<void> {
    const question = {
      title: t('safety.deletePoll.title', { title }),
      message: t('safety.deletePoll.message') + (repeat ? `\n\n${t('safety.deletePoll.endsRepeat')}` : ''),
    };
    if (!(await confirm({ ...question, action: t('general.delete'), danger: true }))) return;
    await deleting.mutateAsync(id);
    if (navigation.isFocused()) navigation.goBack();
  }

  const item = {
    label: t('safety.deletePoll.action'),
    icon: Trash,
    danger: true,
    onPress: () => void remove().catch(showError),
  };
  return isOwner && state !== 'confirmed' && item;
}
