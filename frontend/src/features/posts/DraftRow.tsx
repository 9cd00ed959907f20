import { photosOf, plainTextOf } from '@porchlight/common/contracts/postBody';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showError } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import type { Draft } from '../../services/stores/drafts';
import { paletteOf } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { useNow } from '../../utils/serverClock';
import { joinFacts } from '../../utils/text';
import { confirmDiscardDraft, useDiscardDraft } from './useDrafts';
import { useIsOnlyOnDevice } from './useDraftSync';

interface Props {
  draft: Draft;
  /** For a draft of a former group, which neither the editor nor my other devices can reach. */
  onOpen?(title: string): void;
}

export function DraftRow({ draft, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const now = useNow();
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft(draft.groupId);
  const isOnlyHere = useIsOnlyOnDevice(draft.id);
  const theme = paletteOf(draft.look.colours);
  const title = draft.partOf
    ? t('blog.part.yours', { title: draft.title })
    : draft.title.trim() || /\S.{0,60}/u.exec(plainTextOf(draft.body))?.[0] || t('editor.drafts.untitled');
  const count = photosOf(draft.body).length;
  const facts = [
    t(`editor.drafts.${draft.publishing ?? (draft.version ? 'edit' : 'new')}`),
    draft.isSecondVersion && t('editor.drafts.secondVersion'),
    count > 0 && t('editor.drafts.photos', { count }),
    dates.ago(draft.savedAt, now),
    isOnlyHere && t('editor.drafts.deviceOnly'),
  ];

  async function discard(): Promise<void> {
    if (await confirmDiscardDraft(draft, !!onOpen)) await discardDraft(draft).catch(showError);
  }

  return (
    <Row gap={0} style={styles.card}>
      <Touchable
        onPress={() =>
          onOpen
            ? onOpen(title)
            : navigation.navigate('PostEditor', { groupId: draft.groupId, draftId: draft.id })
        }
        style={styles.opener}
      >
        <View style={[styles.swatch, { backgroundColor: theme.ground }]}>
          <Icon icon={PenLine} size={20} colour={theme.accent} />
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="meta" tone={draft.publishing === 'failed' ? 'danger' : 'muted'}>
            {joinFacts(...facts)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        size={20}
        tone="muted"
        label={t('editor.drafts.discardNamed', { title })}
        onPress={() => void discard()}
      />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingRight: space.xs, borderWidth: 1, borderColor: palette.hairline, borderRadius: radius.lg },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 0,
    borderRadius: radius.lg,
  },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
}));
