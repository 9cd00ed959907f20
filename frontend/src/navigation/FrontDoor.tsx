import type { ReactNode } from 'react';
import { FeedbackHost } from '../components/FeedbackHost';
import { useSessionState } from '../contexts/session';
import { SignedInApp } from './SignedInApp';

/** Sign-in stands outside the navigator, so the address that someone came for is still there afterwards. */
export function FrontDoor(): ReactNode {
  const { session } = useSessionState();
  return (
    <>
      {session && <SignedInApp />}
      <FeedbackHost />
    </>
  );
}
