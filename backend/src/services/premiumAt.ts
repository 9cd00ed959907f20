import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { users } from '../models/users';

/** Whether the selected user has premium at a moment. A lapse needs no job to take effect. */
export const premiumAt = (now: Date | Placeholder): SQL<boolean> =>
  sql<boolean>`(${users.isPremium} and (${users.premiumUntil} is null or ${users.premiumUntil} > ${now}))`;
