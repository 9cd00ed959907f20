import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { describeFault } from '../utils/faults';
import { Banner } from './Banner';

interface Props {
  /** Nothing is drawn while there is none. */
  error: unknown;
  style?: StyleProp<ViewStyle>;
}

export function InlineError({ error, style }: Props): ReactNode {
  return !!error && <Banner tone="danger" glyph={CircleAlert} text={describeFault(error)} style={style} />;
}
