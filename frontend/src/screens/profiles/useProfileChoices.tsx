import type { Profile } from '@porchlight/common/contracts/profiles';
import { useState, type ReactNode } from 'react';
import { openPaywall } from '../../features/premium/openPaywall';
import { useMe } from '../../services/me';
import { useActivateProfile } from '../../services/profiles';
import { ProfileSheet } from './ProfileSheet';

export interface ProfileChoices {
  activate(profile: Profile): void;
  /** With no profile, starts a new one. */
  edit(profile?: Profile): void;
  /** The profile that is about to be active. */
  comingId?: string;
  error: unknown;
}

interface Outcomes {
  onSwitched?(): void;
  onAdded?(): void;
}

/** Switching and editing, each by way of the paywall where needed. Draw the sheet that it gives. */
export function useProfileChoices(
  groupId: string,
  { onSwitched, onAdded }: Outcomes = {},
): [ProfileChoices, ReactNode] {
  const isPremium = useMe().data?.isPremium;
  const switching = useActivateProfile(groupId);
  const [editing, setEditing] = useState<{ profile?: Profile; open: boolean }>();
  const mayUse = async (profile?: Profile): Promise<boolean> =>
    profile?.isFirst || isPremium || openPaywall('profiles');
  return [
    {
      activate: async (profile) =>
        (await mayUse(profile)) && switching.mutate(profile.id, { onSuccess: onSwitched }),
      edit: async (profile) => (await mayUse(profile)) && setEditing({ profile, open: true }),
      comingId: switching.isPending ? switching.variables : undefined,
      error: switching.error,
    },
    editing && (
      <ProfileSheet
        key={editing.profile?.id}
        groupId={groupId}
        {...editing}
        onClose={() => setEditing({ ...editing, open: false })}
        onDone={() => {
          setEditing(undefined);
          if (!editing.profile) onAdded?.();
        }}
      />
    ),
  ];
}
