import { confirm } from '../../components/feedback';
import { countDrafts } from '../../services/drafts';
import { countUnsentFlash } from '../../services/flashUploads';
import { countUnsent } from '../../services/outbox/countUnsent';
import { translator } from '../../utils/language';

/** Asks first, and names any work that exists only on this device. */
export async function confirmSignOut(userId: string, title: string, message: string): Promise<boolean> {
  const { t } = translator;
  const [drafts, unsent, photos] = await Promise.all([
    countDrafts(userId),
    countUnsent(userId),
    countUnsentFlash(userId),
  ]);
  const losses = [
    ...(drafts ? [t('signIn.out.drafts', { count: drafts })] : []),
    ...(unsent ? [t('signIn.out.unsent', { count: unsent })] : []),
    ...(photos ? [t('signIn.out.photos', { count: photos })] : []),
  ];
  return confirm({
    title,
    message: [...losses, message].join('\n\n'),
    action: t(losses.length ? 'signIn.out.anyway' : 'signIn.out.action'),
    danger: true,
  });
}
