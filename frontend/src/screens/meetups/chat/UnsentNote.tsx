import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { explainRefusal } from '../../../features/meetups/refusals';
import type { UnsentMessage } from '../../../services/outbox/format';
import { useOutbox } from '../../../services/outbox/useOutbox';
import { TOUCH_SIZE } from '../../../theme/scales';
import { useOnline } from '../../../utils/online';

export function UnsentNote({ unsent }: { unsent: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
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
