import type { ReactNode } from 'react';
import Mark from '../../assets/lantern.svg';

export function Lantern({ size }: { size: number }): ReactNode {
  return <Mark aria-hidden width={size} height={size} />;
}
