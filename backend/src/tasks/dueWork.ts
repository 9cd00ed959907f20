// Each export does what is due now, by the context's clock, and is safe to repeat or to run on two servers.
export { deliverDuePushes } from '../notifications/delivery';
export { remindOfEvents } from '../notifications/eventReminders';
export { forgetOldNotifications } from '../notifications/inbox';
export { sendDueMail } from '../notifications/mail/sending';
export { remindOfMeetups } from '../notifications/meetupReminders';
export { notifyOfDeadlines, notifyOfExpiringFlash } from '../notifications/scheduled';
export { forgetOldAttempts } from '../services/attempts';
export { forgetDeletedEvents } from '../services/events/remove';
export { refreshFollowedCalendars } from '../services/follows/refresh';
export { returnToFirstProfiles } from '../services/groups/profiles';
export { purgeDeletedGroups } from '../services/groups/deletion';
export { forgetOldIdempotencyKeys } from '../services/idempotency';
export { sweepPhotos } from '../services/media/sweep';
export { makeDueOccurrences } from '../services/polls/repeating';
export { reviewSubscriptions } from '../services/premium/status';
export { forgetOldSessions } from '../services/sessions';
export { forgetOldSignInLinks } from '../services/signIn/links';
export { recoverJobs } from './recoverJobs';
