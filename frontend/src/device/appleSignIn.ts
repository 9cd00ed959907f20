import type { AppleIdentity } from '@porchlight/common/contracts/signIn';
import type { ComponentType } from 'react';

export interface AppleSignIn {
  /** Apple's own button, as its guidelines ask. */
  Button: ComponentType<{ onPress(): void }>;
  /** Null when the user backs out. */
  identify(): Promise<AppleIdentity | null>;
}
