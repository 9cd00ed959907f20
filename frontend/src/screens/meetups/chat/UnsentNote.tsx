import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../../contexts/words';
import { explainRefusal } from '../../../features/meetups/refusals';
import type { UnsentMessage } from '../../../services/outbox/format';
import { useOutbox } from '../../../services/outbox/useOutbox';
import { TOUCH_SIZE } from '../../../theme/scales';
import { useOnline } from '../../../utils/online';

export function UnsentNote({ unsent }: { unsent: UnsentMessage }): ReactNode {
  const { t } = useWords();
  const outbox = useOutbox();
  const online = useOnline();
  if (!unsent.refusal)
    return (
      <Text kind="meta" maxFontSizeMultiplier={1.4}>
        {t(online ? 'chat.sending' : 'chat.waiting')}
      </Text>
    );
  return (
    <Touchable onPress={() => explainRefusal(outbox, unsent)} style={styles.target}>
      <Text kind="meta" tone="danger">
        {t('chat.notSent')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_SIZE, paddingTop: 2 } });
