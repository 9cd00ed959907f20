import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { themedStyles } from '../../../contexts/palette';
import { space } from '../../../theme/scales';
import type { ChatLine } from './chatLines';
import { ChatRow } from './ChatRow';

const NEAR_THE_END = 48;
const fromTheBottom = { startRenderingFromBottom: true };

interface Props {
  lines: ChatLine[];
  targetId?: string;
  onHold(id: string): void;
  /** Called with the `sequence` of the newest message in view. */
  onSeen(sequence: number): void;
  onNearOldest(): void;
  /** Given while there are newer messages than these. */
  newer?: { fetchMore(): void; skipToEnd(): void };
}

/** Opens at the target or the first unread message. At the end it follows the newest, until the reader scrolls back. */
export function MessageList({ lines, targetId, onHold, onSeen, onNearOldest, newer }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlashListRef<ChatLine>>(null);
  const lastOffset = useRef(0);
  const isMeasured = useRef(false);
  const [openingId] = useState(
    () => lines.find(({ id, startsUnread }) => (targetId ? id === targetId : startsUnread))?.id,
  );
  // FlashList holds on to this index for a moment, in which an older page may arrive.
  const openingIndex = lines.findIndex(({ id }) => id === openingId);
  const [isFollowing, setFollowing] = useState(openingIndex < 0);
  const toEnd = (): void => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  const keepUp = (): void => void (isFollowing && toEnd());

  const justWritten = lines.at(-1)?.unsent?.id;
  useEffect(() => {
    if (justWritten) toEnd();
  }, [justWritten]);

  const newest = lines.findLast(({ unsent }) => !unsent)?.sequence ?? 0;
  useEffect(() => {
    if (isFollowing) onSeen(newest);
  }, [isFollowing, newest, onSeen]);

  // Growing content and a shrinking panel also move the end away, but only the reader scrolls upwards.
  function noteScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    if (contentSize.height - layoutMeasurement.height - y < NEAR_THE_END) setFollowing(!newer);
    else if (y < lastOffset.current) setFollowing(false);
    lastOffset.current = y;
  }

  // A chat that fits its panel is at its end, and no scroll will say so.
  function followIfShort(): void {
    const shown = isMeasured.current && list.current;
    if (shown && shown.getChildContainerDimensions().height <= shown.getWindowSize().height)
      setFollowing(!newer);
  }

  function showNewest(): void {
    setFollowing(true);
    toEnd();
  }

  return (
    // Recycled rows sit in any order in a page, so a browser's screen reader is given the true one.
    <View aria-owns={lines.map(({ id }) => id).join(' ')} onLayout={keepUp} style={styles.frame}>
      <List
        tabIndex={0}
        ref={list}
        data={lines}
        keyExtractor={({ id }) => id}
        getItemType={({ isMine, startsRun, event }) => (event ? 'event' : `${isMine} ${startsRun}`)}
        renderItem={({ item }) => <ChatRow line={item} isTarget={item.id === targetId} onHold={onHold} />}
        initialScrollIndex={openingIndex < 0 ? undefined : Math.max(0, openingIndex - 1)}
        maintainVisibleContentPosition={fromTheBottom}
        onStartReached={onNearOldest}
        onStartReachedThreshold={1}
        onEndReached={newer?.fetchMore}
        onEndReachedThreshold={0.5}
        onViewableItemsChanged={({ viewableItems }) =>
          onSeen(Math.max(0, ...viewableItems.map(({ item }) => item.sequence)))
        }
        onLoad={() => {
          isMeasured.current = true;
          followIfShort();
        }}
        onCommitLayoutEffect={followIfShort}
        onContentSizeChange={keepUp}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        contentContainerStyle={styles.rows}
      />
      {!isFollowing && (
        <IconButton
          icon={ArrowDown}
          size={20}
          label={t('chat.toNewest')}
          onPress={newer?.skipToEnd ?? showNewest}
          style={styles.toNewest}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1 },
  rows: { paddingHorizontal: 0, paddingBottom: 0 },
  toNewest: {
    position: 'absolute',
    right: 10,
    bottom: space.xs,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.ground,
  },
}));
