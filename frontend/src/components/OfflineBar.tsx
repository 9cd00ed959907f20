import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { themedStyles } from '../contexts/palette';
import { useWords } from '../contexts/words';
import { space } from '../theme/scales';
import { useOnline } from '../utils/online';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBar(): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.bar}>
      <Icon glyph={WifiOff} size={14} tone="ground" />
      <Text kind="tag" tone="ground">
        {t('general.offline')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { justifyContent: 'center', paddingVertical: space.xs, backgroundColor: palette.text },
}));
