import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showError } from '../../components/feedback';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import { confirmDiscardDraft, useDiscardDraft } from '../../features/posts/useDrafts';
import { radius, space } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import type { ScreenProps } from '../../utils/routes';
import { useDraftUploads } from './photo/useDraftUploads';
import { usePublishing, type Publishing } from './publish/usePublishing';
import { useDraftSession, useEditing } from './sessionContext';

/** Says that an edit opened on earlier changes, and not on the post as readers have it. */
function ResumedEditNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useResumedEditNoticeStyles();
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
      <Text role="status" variant="meta" tone="text">
        {t('editor.resumed.text')}
      </Text>
      <Row gap={0} style={styles.actions}>
        <Button
          variant="plain"
          compact
          label={t('general.discard.leave')}
          onPress={() => void startOver().catch(showError)}
        />
        <Button variant="plain" compact label={t('editor.resumed.carryOn')} onPress={() => setShown(false)} />
      </Row>
    </View>
  );
}

interface PublishNoticeProps {
  publishing: Publishing;
  pendingUploads: number;
}

/** Says why Publish is waiting or what stopped it, and warns when the draft cannot be saved. */
function PublishNotice({ publishing, pendingUploads }: PublishNoticeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const unsaved = useEditing((state) => state.saving === 'failed');
  return (
    <>
      {unsaved && <Banner tone="danger" icon={HardDrive} text={t('editor.notSaved')} style={styles.notice} />}
      <InlineError error={publishing.error} style={styles.notice} />
      {publishing.stage === 'waiting' && (!online || pendingUploads > 0) && (
        <Row style={[styles.notice, styles.waiting]}>
          <Text role="status" variant="meta" tone="text" style={styles.reason}>
            {online ? t('editor.waiting.photos', { count: pendingUploads }) : t('editor.waiting.network')}
          </Text>
          <Button variant="plain" compact label={t('general.cancel')} onPress={publishing.stopWaiting} />
        </Row>
      )}
    </>
  );
}

interface Props {
  previewing: boolean;
  onPreview(shown: boolean): void;
  onTheme(): void;
  /** Left out where there is no room for its button. */
  onArrange?(): void;
}

export function EditorHeader({ previewing, onPreview, onTheme, onArrange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useEditing((state) => state.saving);
  const isEdit = useEditing((state) => !!state.draft.version);
  const isPart = useEditing((state) => !!state.draft.partOf);
  const uploads = useDraftUploads();
  const publishing = usePublishing(uploads);
  const status = saving === 'untouched' ? undefined : t(`editor.saving.${saving}`);

  function publish(): void {
    onPreview(false);
    publishing.start();
  }

  return (
    <>
      <ScreenTitle style={styles.unseen}>
        {isPart
          ? t(isEdit ? 'blog.part.edit' : 'blog.part.add')
          : t(isEdit ? 'blog.post.edit' : 'blog.newPost')}
      </ScreenTitle>
      <Header
        closes={!previewing}
        onBack={previewing ? () => onPreview(false) : navigation.goBack}
        subtitle={previewing ? t('editor.preview') : status}
      >
        {onArrange && (
          <IconButton icon={LayoutDashboard} label={t('editor.arrange.name')} onPress={onArrange} />
        )}
        {!isPart && <IconButton icon={Palette} label={t('editor.theme')} onPress={onTheme} />}
        <IconButton
          icon={previewing ? Pencil : Eye}
          label={t(previewing ? 'editor.backToWriting' : 'editor.preview')}
          onPress={() => onPreview(!previewing)}
        />
        <Button
          compact
          label={t(isEdit ? 'general.save' : 'editor.publish')}
          loading={publishing.stage !== 'idle'}
          onPress={publish}
          style={styles.publish}
        />
      </Header>
      <ResumedEditNotice />
      <PublishNotice publishing={publishing} pendingUploads={uploads.pending} />
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  publish: { flexShrink: 1, marginLeft: 2, marginRight: 10, paddingHorizontal: 12 },
});

const useStyles = themedStyles((palette) => ({
  notice: { marginHorizontal: space.gutter, marginBottom: space.sm },
  waiting: {
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.accentWash,
  },
  reason: { flex: 1, paddingVertical: space.sm },
}));

const useResumedEditNoticeStyles = themedStyles((palette) => ({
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
