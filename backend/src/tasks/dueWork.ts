// Each export does what is due now, by the context's clock, and is safe to repeat or to run on two servers.
export { deliverDuePushes } from '../notifications/delivery';
export { forgetOldNotifications } from '../notifications/inbox';
export { tellOfDeadlines, tellOfExpiringFlash } from '../notifications/timely';
export { forgetOldAttempts } from '../services/attempts';
export { forgetDeletedEvents } from '../services/events/remove';
export { returnToFirstProfiles } from '../services/groups/lapsedProfiles';
export { purgeDeletedGroups } from '../services/groups/purge';
export { forgetOldIdempotencyKeys } from '../services/idempotency';
export { sweepPhotos } from '../services/media/sweep';
export { reviewSubscriptions } from '../services/premium/plans';
export { forgetOldSessions } from '../services/sessions';
export { forgetOldSignInLinks } from '../services/signIn/links';
export { recoverJobs } from './recoverJobs';
