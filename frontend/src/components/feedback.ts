import { SECOND } from '@porchlight/common/durations';
import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { AccessibilityInfo, Linking } from 'react-native';
import { create } from 'zustand';
import { describeError } from '../utils/errors';
import { i18n } from '../utils/i18n';

export interface Choice<Answer> {
  answer: Answer;
  label: string;
  variant?: 'filled' | 'quiet' | 'outlined' | 'danger';
}

export interface Question<Answer> {
  title: string;
  message?: string;
  /** The user's own words, which the question is about. */
  quote?: string;
  choices: Choice<Answer>[];
  /** Replaces "Cancel". */
  cancelLabel?: string;
}

export interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
  /** Its own, since it is drawn anew when a sheet opens or closes. */
  endsAt: number;
}

interface Feedback {
  question?: Question<unknown> & { settle(answer: unknown): void };
  /** When a dialog or a sheet last closed, and so uncovered the screen. */
  uncoveredAt?: number;
  toast?: Toast;
  /** The mounted hosts. The last is inside the topmost modal, so it draws. */
  hosts: string[];
  /** Toasts keep clear of them. */
  openSheets: number;
}

export const useFeedback = create<Feedback>(() => ({ hosts: [], openSheets: 0 }));

export const guardAgainstSecondTap = (): void => useFeedback.setState({ uncoveredAt: performance.now() });

/** Shows a dialog. Cancelling gives undefined. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  useFeedback.getState().question?.settle(undefined);
  return new Promise((resolve) => {
    const settle = (answer: unknown): void => {
      useFeedback.setState({ question: undefined });
      guardAgainstSecondTap();
      resolve(answer as Answer | undefined);
    };
    useFeedback.setState({ question: { ...question, settle } });
  });
}

type Confirmation = Omit<Question<true>, 'choices'> & { action: string; danger?: boolean };

export async function confirm({ action, danger, ...question }: Confirmation): Promise<boolean> {
  return (
    (await ask({
      ...question,
      choices: [{ answer: true, label: action, variant: danger ? 'danger' : 'filled' }],
    })) ?? false
  );
}

/** In characters. */
const QUICKLY_READ = 80;

export function showToast(text: string, action?: Toast['action']): void {
  AccessibilityInfo.announceForAccessibility(text);
  const takesLonger = !!action || text.length > QUICKLY_READ;
  useFeedback.setState({
    toast: { text, action, endsAt: performance.now() + (takesLonger ? 8 : 4) * SECOND },
  });
}

export const showError = (error: unknown): void => showToast(describeError(error));

export function useCountedAsSheet(): void {
  useEffect(() => {
    const count = (by: number): void =>
      useFeedback.setState(({ openSheets }) => ({ openSheets: openSheets + by }));
    count(1);
    return () => count(-1);
  }, []);
}

/** A question may quote its user's words, and a toast's action would run as whoever signs in next. */
export function useFeedbackEndsWithSession(): void {
  useEffect(
    () => () => {
      const { question, toast } = useFeedback.getState();
      question?.settle(undefined);
      if (toast?.action) useFeedback.setState({ toast: undefined });
    },
    [],
  );
}

/** Opens a web or mail address outside the app, and says so when nothing can. */
export const openAddress = (address: string): void => void Linking.openURL(address).catch(showError);

/** Says `done` once the text is on the clipboard, or else that it failed. */
export async function copyText(text: string, done: string, action?: Toast['action']): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showToast(done, action);
  else showToast(i18n.t('errors.deviceFault'));
}
