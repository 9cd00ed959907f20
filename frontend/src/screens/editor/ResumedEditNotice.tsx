import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { showFault } from '../../components/feedback';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { confirmDiscardDraft, useDiscardDraft } from '../../features/drafts/useDiscardDraft';
import { radius, space } from '../../theme/scales';
import type { ScreenProps } from '../../utils/routes';
import { useDraftSession, useEditing } from './sessionContext';

/** Says that an edit opened on earlier changes, and not on the post as readers have it. */
export function ResumedEditNotice(): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const session = useDraftSession();
  const navigation = useNavigation<ScreenProps<'PostEditor'>['navigation']>();
  const { groupId, postId, version } = session.draft;
  const discardDraft = useDiscardDraft(groupId);
  const isIdle = useEditing(({ stage }) => stage === 'idle');
  const [shown, setShown] = useState(session.wasStored && !!version);
  if (!shown || !isIdle) return null;

  async function startOver(): Promise<void> {
    if (!(await confirmDiscardDraft(session.draft))) return;
    session.end();
    await discardDraft(session.draft);
    navigation.replace('PostEditor', { groupId, postId });
  }

  return (
    <View style={styles.notice}>
      <Text role="status" kind="meta" tone="text">
        {t('editor.resumed.text')}
      </Text>
      <Row gap={0} style={styles.actions}>
        <Button
          look="plain"
          compact
          label={t('general.discard.leave')}
          onPress={() => void startOver().catch(showFault)}
        />
        <Button look="plain" compact label={t('editor.resumed.carryOn')} onPress={() => setShown(false)} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingTop: 12,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: palette.accentWash,
  },
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end', marginRight: -space.sm },
}));
