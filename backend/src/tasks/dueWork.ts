// Each export does what is due now, by the context's clock, and is safe to repeat or to run on two servers.
export { forgetOldAttempts } from '../services/attempts';
export { forgetOldNotifications } from '../notifications/inbox';
export { recoverJobs } from './recoverJobs';
export { tellOfDeadlines, tellOfExpiringFlash } from '../notifications/timely';
export { deliverDuePushes } from '../notifications/delivery';
export { returnToFirstProfiles } from '../services/groups/lapsedProfiles';
export { forgetOldSessions } from '../services/sessions';
export { forgetOldSignInLinks } from '../services/signIn/links';
export { reviewSubscriptions } from '../services/premium/plans';
export { forgetDeletedEvents } from '../services/events/remove';
export { sweepPhotos } from '../services/media/sweep';
