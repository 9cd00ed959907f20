import type { ReactNode } from 'react';
import { showFault } from '../../components/feedback';
import type { SettingsRowProps } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useSilence, type Silenceable } from '../../services/notifications';

interface Props extends Pick<SettingsRowProps, 'label' | 'glyph' | 'leading'> {
  what: Silenceable;
  silent: boolean;
}

/** A kind's switch is on while it is heard; a group's is on while it is muted. */
export function SilenceSwitch({ what, silent, ...row }: Props): ReactNode {
  const silence = useSilence(what);
  const onMeansSilent = 'groupId' in what;
  return (
    <SwitchRow
      {...row}
      on={(silence.isPending ? silence.variables : silent) === onMeansSilent}
      onChange={(on) => silence.mutate(on === onMeansSilent, { onError: showFault })}
    />
  );
}
