import { truncate } from '@porchlight/common/contracts/fields';
import type { GroupSummary } from '@porchlight/common/contracts/groups';
import { plainTextOf } from '@porchlight/common/contracts/postBody';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { confirm, copyText } from '../../components/feedback';
import { Caption } from '../../components/Text';
import { DraftRow } from '../../features/posts/DraftRow';
import { useDrafts } from '../../features/posts/useDrafts';
import type { Draft } from '../../services/stores/drafts';
import { space } from '../../theme/scales';

const QUOTED_CHARACTERS = 200;

/** My drafts for groups that I am no longer in, which no blog lists. Draws nothing while there are none. */
export function StrandedDrafts({ groups }: { groups: GroupSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { data: drafts = [] } = useDrafts(undefined, useIsFocused());
  const stranded = drafts.filter(({ groupId }) => !groups.some(({ id }) => id === groupId));

  async function offerText(draft: Draft, title: string): Promise<void> {
    const text = plainTextOf(draft.body);
    const question = {
      title,
      message: t('editor.drafts.strandedNote'),
      quote: truncate(text, QUOTED_CHARACTERS),
    };
    if (await confirm({ ...question, action: t('chat.refused.copy') }))
      await copyText(`${draft.title}\n\n${text}`.trim(), t('chat.refused.copied'));
  }

  if (!stranded.length) return null;
  return (
    <View style={styles.section}>
      <Caption>{t('editor.drafts.stranded')}</Caption>
      {stranded.map((draft) => (
        <DraftRow key={draft.id} draft={draft} onOpen={(title) => void offerText(draft, title)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.lg } });
