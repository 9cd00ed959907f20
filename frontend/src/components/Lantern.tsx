import type { ReactNode } from 'react';
import Mark from '../../assets/lantern.svg';

/** A bare one lacks its dark disc. */
export function Lantern({ size, bare }: { size: number; bare?: boolean }): ReactNode {
  return <Mark aria-hidden width={size} height={size} {...(bare && { color: 'transparent' })} />;
}
