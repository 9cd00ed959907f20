import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import type { ItemId } from './boardLayout';
import { moveNamesFor, type MoveName } from './moves';
import type { Cursor, ItemActions } from './useArranging';

const keySteps: Record<string, -1 | 1 | undefined> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

export interface BoardItemProps extends ItemActions {
  id: ItemId;
  label: string;
  selected: boolean;
  /** The board is one tab stop, so that its tools are a single key away. */
  isTabStop: boolean;
  /** Given only to the item that it is on. */
  cursor?: Cursor;
}

interface Props extends BoardItemProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a photo, a paragraph or a row's grip selectable, and movable by keyboard and screen reader. */
export function BoardItem({
  id,
  label,
  selected,
  isTabStop,
  cursor,
  onPress,
  onMove,
  onStep,
  style,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const view = useRef<View>(null);
  useEffect(() => {
    if (cursor?.takesFocus) view.current?.focus();
  }, [cursor]);

  function onKeyDown(event: KeyboardEvent): void {
    const step = keySteps[event.key];
    if (!step) return;
    event.preventDefault();
    const [back, forth] = event.shiftKey
      ? (['joinAbove', 'joinBelow'] as const)
      : (['earlier', 'later'] as const);
    if (event.altKey) onMove(id, step < 0 ? back : forth, true);
    else onStep(id, step);
  }

  return (
    <Pressable
      // React Native's types lack this prop, which browsers take.
      {...({ onKeyDown } as object)}
      ref={view}
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      tabIndex={isTabStop || Platform.OS !== 'web' ? 0 : -1}
      accessibilityActions={moveNamesFor(id).map((name) => ({
        name,
        label: t(`editor.arrange.moves.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) => onMove(id, nativeEvent.actionName as MoveName)}
      onPress={() => onPress(id)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8 } });
