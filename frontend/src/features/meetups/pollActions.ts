import type { SharedPoll } from '@porchlight/common/contracts/polls';
import { confirmedOption, maySettle } from '@porchlight/common/rules/polls';
import { appPath, screenPath } from '@porchlight/common/rules/screenPaths';
import { useTranslation } from 'react-i18next';
import { copyText, showError } from '../../components/feedback';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { useGroup } from '../../services/groups';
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
