import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Minus from 'lucide-react-native/icons/minus';
import Quote from 'lucide-react-native/icons/quote';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EdgeFade } from '../../../components/EdgeFade';
import type { Glyph } from '../../../components/Icon';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import type { EditorAction, Format } from '../../../device/editor';
import { space } from '../../../theme/scales';
import { useDraftSession, useEditing } from '../sessionContext';
import { ToolButton } from './ToolButton';
import { useKeyboardShown } from '../../../utils/keyboard';
import { ToolRow } from './ToolRow';

interface Props {
  onPhotos(): void;
  onLink(): void;
}

export const Toolbar = memo(function Toolbar({ onPhotos, onLink }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const { fill } = usePalette();
  const { send } = useDraftSession();
  const { formats, link, canUndo, canRedo } = useEditing((state) => state.caret);
  const keyboardShown = useKeyboardShown();
  const inList = formats.includes('bulletList') || formats.includes('orderedList');

  const tool = (
    action: EditorAction,
    glyph: Glyph,
    state?: { active?: boolean; disabled?: boolean },
  ): ReactNode => (
    <ToolButton
      {...state}
      glyph={glyph}
      label={t(`editor.tools.${action}`)}
      onPress={() => send({ type: 'act', action })}
    />
  );
  const format = (name: Format, glyph: Glyph): ReactNode =>
    tool(name, glyph, { active: formats.includes(name) });

  return (
    <View role="toolbar" aria-label={t('editor.tools.name')} style={styles.bar}>
      <ToolButton glyph={ImagePlus} label={t('editor.tools.photos')} tone="accent" onPress={onPhotos} />
      <View style={styles.rule} />
      <ToolRow>
        {format('bold', Bold)}
        {format('italic', Italic)}
        {format('heading', Heading1)}
        {format('bulletList', List)}
        {format('highlight', Highlighter)}
        <ToolButton glyph={Link} label={t('editor.tools.link')} active={!!link} onPress={onLink} />
        {format('blockquote', Quote)}
        {format('underline', Underline)}
        {format('strike', Strikethrough)}
        {format('subheading', Heading2)}
        {format('orderedList', ListOrdered)}
        {inList && tool('indent', ListIndentIncrease)}
        {inList && tool('outdent', ListIndentDecrease)}
        {tool('divider', Minus)}
      </ToolRow>
      <EdgeFade ground={fill} />
      <View style={styles.rule} />
      {tool('undo', Undo2, { disabled: !canUndo })}
      {tool('redo', Redo2, { disabled: !canRedo })}
      {keyboardShown && (
        <ToolButton
          glyph={KeyboardOff}
          label={t('editor.tools.hideKeyboard')}
          onPress={() => send({ type: 'blur' })}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.fill,
  },
  rule: { width: 1, height: space.lg, backgroundColor: palette.hairline },
}));
