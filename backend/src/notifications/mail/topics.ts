import type { MailTopic } from '@porchlight/common/contracts/mail';
import { HOUR, later, SECOND } from '@porchlight/common/durations';
import { nextTimeOfDay } from '../../services/dates';
import { timeOfDay, wallOf } from '../../services/repeats/wallClock';

/** Time to see news in the app, and for a burst to end. With the minute's work, it stays within three minutes. */
const GATHERING = 100 * SECOND;

const DIGEST_TIME = 8 * HOUR;
/** A digest that is later than this waits for the next day. */
export const MORNING_LENGTH = 4 * HOUR;

interface TopicRules {
  wait: number;
  /** Each topic has its own bound, so that a run of polls cannot crowd out a cancellation. */
  mostInADay: number;
  /** Whether what is past the bound, or switched off, goes in the digest. A reminder would be too late. */
  keepsUntilMorning: boolean;
}

export const topicRules: Record<Exclude<MailTopic, 'digest'>, TopicRules> = {
  polls: { wait: GATHERING, mostInADay: 6, keepsUntilMorning: true },
  meetups: { wait: GATHERING, mostInADay: 8, keepsUntilMorning: true },
  meetupReminders: { wait: GATHERING, mostInADay: 4, keepsUntilMorning: false },
  eventReminders: { wait: 0, mostInADay: 10, keepsUntilMorning: false },
};

export const mailTimeOf = (topic: MailTopic, at: Date, zone: string | null): Date =>
  topic === 'digest'
    ? new Date(nextTimeOfDay(DIGEST_TIME, Number(at), zone ?? 'UTC'))
    : later(at, topicRules[topic].wait);

export function isMorning(at: Date, zone: string | null): boolean {
  const sinceDigestTime = timeOfDay(wallOf(Number(at), zone ?? 'UTC')) - DIGEST_TIME;
  return sinceDigestTime >= 0 && sinceDigestTime < MORNING_LENGTH;
}
