import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Minus from 'lucide-react-native/icons/minus';
import Quote from 'lucide-react-native/icons/quote';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import type { EditorAction, Format } from '../../device/editor';
import type { Tone } from '../../theme/palettes';
import { radius, space, TOUCH_SIZE } from '../../theme/scales';
import { useKeyboardShown } from '../../utils/layout';
import { useDraftSession, useEditing } from './sessionContext';

interface ToolButtonProps {
  icon: IconComponent;
  label: string;
  /** Left out for a tool that acts rather than switches. */
  active?: boolean;
  disabled?: boolean;
  tone?: Tone;
  onPress(): void;
}

function ToolButton({ icon, active, tone, onPress, ...rest }: ToolButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role={active === undefined ? 'button' : 'checkbox'}
      aria-checked={active}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.face, active && styles.active]}>
        <Icon icon={icon} size={20} tone={active ? 'onAccent' : tone} />
      </View>
    </Touchable>
  );
}

/** A tool that fades out shows that the row scrolls. */
function gapToCutLastTool(width: number): number {
  const room = Math.max(TOUCH_SIZE, width - TOUCH_SIZE * 0.8);
  return room / Math.floor(room / TOUCH_SIZE) - TOUCH_SIZE;
}

function ToolRow({ children }: { children: ReactNode }): ReactNode {
  const [gap, setGap] = useState(0);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      onLayout={({ nativeEvent }) => setGap(gapToCutLastTool(nativeEvent.layout.width))}
      contentContainerStyle={{ gap }}
    >
      {children}
    </ScrollView>
  );
}

interface Props {
  onPhotos(): void;
  onFlash(): void;
  onLink(): void;
  onArrange?(): void;
}

export function Toolbar({ onPhotos, onFlash, onLink, onArrange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { send } = useDraftSession();
  const { formats, link, canUndo, canRedo } = useEditing((state) => state.caret);
  const keyboardShown = useKeyboardShown();
  const inList = formats.includes('bulletList') || formats.includes('orderedList');

  const tool = (
    action: EditorAction,
    icon: IconComponent,
    state?: { active?: boolean; disabled?: boolean },
  ): ReactNode => (
    <ToolButton
      {...state}
      icon={icon}
      label={t(`editor.tools.${action}`)}
      onPress={() => send({ type: 'act', action })}
    />
  );
  const format = (name: Format, icon: IconComponent): ReactNode =>
    tool(name, icon, { active: formats.includes(name) });

  return (
    <View role="toolbar" aria-label={t('editor.tools.name')} style={styles.bar}>
      <ToolButton icon={ImagePlus} label={t('editor.tools.photos')} tone="accent" onPress={onPhotos} />
      <View style={styles.rule} />
      <ToolRow>
        {onArrange && (
          <ToolButton
            icon={LayoutDashboard}
            label={t('editor.arrange.name')}
            tone="accent"
            onPress={onArrange}
          />
        )}
        <ToolButton icon={Zap} label={t('editor.fromFlash.name')} tone="accent" onPress={onFlash} />
        {format('bold', Bold)}
        {format('italic', Italic)}
        {format('heading', Heading1)}
        {format('bulletList', List)}
        {format('highlight', Highlighter)}
        <ToolButton icon={Link} label={t('editor.tools.link')} active={!!link} onPress={onLink} />
        {format('blockquote', TextQuote)}
        {format('pullQuote', Quote)}
        {format('centred', TextAlignCenter)}
        {format('underline', Underline)}
        {format('strike', Strikethrough)}
        {format('subheading', Heading2)}
        {format('orderedList', ListOrdered)}
        {inList && tool('indent', ListIndentIncrease)}
        {inList && tool('outdent', ListIndentDecrease)}
        {tool('divider', Minus)}
      </ToolRow>
      <View style={styles.edgeFade} />
      <View style={styles.rule} />
      {tool('undo', Undo2, { disabled: !canUndo })}
      {tool('redo', Redo2, { disabled: !canRedo })}
      {keyboardShown && (
        <ToolButton
          icon={KeyboardOff}
          label={t('editor.tools.hideKeyboard')}
          onPress={() => send({ type: 'blur' })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  edgeFade: { width: 1, height: 28, boxShadow: `-4px 0 8px 8px ${palette.fill}` },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.fill,
  },
  rule: { width: 1, height: space.lg, backgroundColor: palette.hairline },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 4, borderRadius: radius.md },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  active: { backgroundColor: palette.accent },
}));
