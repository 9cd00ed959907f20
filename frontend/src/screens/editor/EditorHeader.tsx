import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useWords } from '../../contexts/words';
import { useDraftUploads } from './photo/useDraftUploads';
import { PublishNotice } from './publish/PublishNotice';
import { usePublishing } from './publish/usePublishing';
import { ResumedEditNotice } from './ResumedEditNotice';
import { useEditing } from './sessionContext';

interface Props {
  previewing: boolean;
  onPreview(shown: boolean): void;
  onTheme(): void;
}

export function EditorHeader({ previewing, onPreview, onTheme }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const saving = useEditing((state) => state.saving);
  const isEdit = useEditing((state) => !!state.draft.version);
  const uploads = useDraftUploads();
  const publishing = usePublishing(uploads);
  const status = saving === 'untouched' ? undefined : t(`editor.saving.${saving}`);

  function publish(): void {
    onPreview(false);
    publishing.start();
  }

  return (
    <>
      <ScreenTitle style={styles.unseen}>{t(isEdit ? 'blog.post.edit' : 'blog.newPost')}</ScreenTitle>
      <Header
        closes={!previewing}
        onBack={previewing ? () => onPreview(false) : navigation.goBack}
        subtitle={previewing ? t('editor.preview') : status}
      >
        <IconButton glyph={Palette} label={t('editor.theme')} onPress={onTheme} />
        <IconButton
          glyph={previewing ? Pencil : Eye}
          label={t(previewing ? 'editor.backToWriting' : 'editor.preview')}
          onPress={() => onPreview(!previewing)}
        />
        <Button
          compact
          label={t(isEdit ? 'general.save' : 'editor.publish')}
          busy={publishing.stage !== 'idle'}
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
