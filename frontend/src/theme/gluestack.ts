import { Progress } from '@gluestack-ui/config/build/theme/Progress';
import { ProgressFilledTrack } from '@gluestack-ui/config/build/theme/ProgressFilledTrack';
import { createConfig, createStyle } from '@gluestack-style/react';
import { dimmed, radius, space } from './scales';

/** gluestack ignores a changed config, so this holds only what no theme alters. Colours go in as styles. */
export const gluestackConfig = createConfig({
  aliases: { bg: 'backgroundColor', h: 'height', w: 'width' },
  tokens: { space: { 2: space.sm, full: '100%' }, radii: { full: radius.pill } },
  components: {
    Progress,
    ProgressFilledTrack,
    Button: createStyle({ ':active': dimmed.pressed, ':disabled': dimmed.disabled }),
  },
});
