import type { Author } from '@porchlight/common/contracts/author';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showError, showToast } from '../../components/feedback';
import type { MenuItem } from '../../components/MenuSheet';
import { useSession } from '../../contexts/session';
import { useBlock, useUnblock } from '../../services/safety';
import { ReportSheet, type ReportSubject } from './ReportSheet';

interface SafetyMenu {
  /** Report and Block. There are none for what I wrote myself. */
  itemsFor(subject: ReportSubject): MenuItem[];
  /** Draw it beside the menu, so that it can open over a photo viewer too. */
  reportSheet: ReactNode;
}

export function useSafetyMenu(onBlocked?: () => void): SafetyMenu {
  const { t } = useTranslation();
  const { userId: myId } = useSession();
  const blocking = useBlock();
  const unblocking = useUnblock();
  const [report, setReport] = useState<{ subject: ReportSubject; open: boolean }>();

  async function block({ userId, nickname: name }: Author): Promise<void> {
    const question = { title: t('safety.block.title', { name }), message: t('safety.block.message') };
    if (!(await confirm({ ...question, action: t('safety.block.confirm'), danger: true }))) return;
    await blocking.mutateAsync(userId);
    showToast(t('safety.block.done', { name }));
    onBlocked?.();
  }

  async function unblock({ userId, nickname: name }: Author): Promise<void> {
    await unblocking.mutateAsync(userId);
    showToast(t('safety.unblock.done', { name }));
  }

  function itemsFor(subject: ReportSubject): MenuItem[] {
    const { kind, author, isAuthorBlocked } = subject;
    if (author?.userId === myId) return [];
    const reporting = {
      label: t(`safety.report.kinds.${kind}`),
      icon: Flag,
      onPress: () => setReport({ subject, open: true }),
    };
    if (!author) return [reporting];
    const label = t(isAuthorBlocked ? 'safety.unblock.action' : 'safety.block.action', {
      name: author.nickname,
    });
    const change = isAuthorBlocked ? unblock : block;
    return [reporting, { label, icon: Ban, onPress: () => void change(author).catch(showError) }];
  }

  return {
    itemsFor,
    reportSheet: report && (
      <ReportSheet
        key={report.subject.id}
        {...report}
        onClose={() => setReport({ ...report, open: false })}
        onBlocked={onBlocked}
      />
    ),
  };
}
