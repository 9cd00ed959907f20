import type { ReactNode } from 'react';
import { showError } from '../../components/feedback';
import { SwitchRow, type SettingsRowProps } from '../../components/SettingsRow';
import { useMute, type MuteTarget } from '../../services/notifications';

interface Props extends Pick<SettingsRowProps, 'label' | 'icon' | 'leading'> {
  what: MuteTarget;
  silent: boolean;
}

/** A kind's switch is on while it is heard; a group's is on while it is muted. */
export function MuteSwitch({ what, silent, ...row }: Props): ReactNode {
  const silence = useMute(what);
  const onMeansSilent = 'groupId' in what;
  return (
    <SwitchRow
      {...row}
      on={(silence.isPending ? silence.variables : silent) === onMeansSilent}
      onChange={(on) => silence.mutate(on === onMeansSilent, { onError: showError })}
    />
  );
}
