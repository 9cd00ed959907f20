import type { Poll } from '@porchlight/common/contracts/polls';
import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, copyText, showError } from '../../../components/feedback';
import { ContentMenuSheet } from '../../../features/safety/ContentMenu';
import { useDeleteMessage } from '../../../services/chat';
import { useGroup } from '../../../services/groups';
import { hasWords, type ChatLine } from './chatLines';

interface Props {
  poll: Poll;
  line: ChatLine;
  open: boolean;
  onClose(): void;
  onReply(id: string): void;
}

export function MessageMenu({ poll, line, open, onClose, onReply }: Props): ReactNode {
  const { t } = useTranslation();
  const isOwner = useGroup(poll.groupId).data?.role === 'owner';
  const deleting = useDeleteMessage();
  const { id, text, author, isMine, unsent, event } = line;

  async function remove(): Promise<void> {
    const words = {
      title: t('chat.deleteTitle'),
      message: t('chat.deleteNote'),
      action: t('general.delete'),
    };
    if (await confirm({ ...words, danger: true }))
      await deleting.mutateAsync({ id, groupId: poll.groupId, pollId: poll.id }).catch(showError);
  }

  return (
    <ContentMenuSheet
      subject={unsent ? undefined : { kind: 'message', id, author, quote: text }}
      open={open && (!event || hasWords(event))}
      onClose={onClose}
      title={t('chat.options')}
      items={[
        !unsent && !event && { label: t('chat.reply'), icon: Reply, onPress: () => onReply(id) },
        {
          label: t('chat.refused.copy'),
          icon: Copy,
          onPress: () => copyText(text, t('chat.refused.copied')),
        },
        !unsent &&
          (isMine || isOwner) && { label: t('general.delete'), icon: Trash, danger: true, onPress: remove },
      ]}
    />
  );
}
