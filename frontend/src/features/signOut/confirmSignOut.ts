import { confirm } from '../../components/feedback';
import { countUnsent } from '../../services/outbox/countUnsent';
import { translator } from '../../utils/language';

/** Asks first, and names any work that exists only on this device. */
export async function confirmSignOut(userId: string, title: string, message: string): Promise<boolean> {
  const { t } = translator;
  const unsent = await countUnsent(userId);
  const losses = [...(unsent ? [t('signIn.out.unsent', { count: unsent })] : [])];
  return confirm({
    title,
    message: [...losses, message].join('\n\n'),
    action: t(losses.length ? 'signIn.out.anyway' : 'signIn.out.action'),
    danger: true,
  });
}
