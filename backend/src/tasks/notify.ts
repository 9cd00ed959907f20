import type { Context } from '../context';
import { deliverDuePushes } from '../notifications/delivery';
import { tellOfDeadlines, tellOfExpiringFlash } from '../notifications/timely';
import { releaseAbandonedHappenings } from '../services/happenings';

export async function notifyOfWhatIsDue(context: Context): Promise<void> {
  await releaseAbandonedHappenings(context);
  await tellOfDeadlines(context);
  await tellOfExpiringFlash(context);
  await deliverDuePushes(context);
}
