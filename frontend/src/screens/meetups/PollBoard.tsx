import type { Poll } from '@porchlight/common/contracts/polls';
import { confirmedOption } from '@porchlight/common/rules/polls';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMarkSeen } from '../../features/notifications/useMarkSeen';
import { markPollSeen } from '../../services/notifications';
import { useUnsent } from '../../services/outbox/useOutbox';
import { space } from '../../theme/scales';
import { Chat } from './chat/Chat';
import { ChatDrawer } from './chat/ChatDrawer';
import { MeetupPane } from './meetup/MeetupPane';
import { OptionsPane } from './voting/OptionsPane';

/** Heights, at the usual text size, from which all three parts fit, and one option fits above the chat. */
const ROOM_FOR_ALL = 540;
const ROOM_FOR_AN_OPTION = 360;

const CHAT_SHARE = 0.3;
const LOWEST_CHAT = 136;
/** Its handle, one line and the message box. */
const EMPTY_CHAT = 104;

interface Props {
  saved: Poll;
  /** Opens the chat, pulled up, at this message. */
  messageId?: string;
}

/** Shares the height that the keyboard leaves between the chat and either the options or the meetup. */
export function PollBoard({ saved, messageId }: Props): ReactNode {
  const { t } = useTranslation();
  const chosen = confirmedOption(saved);
  const screen = useWindowDimensions();
  const [height, setHeight] = useState(screen.height);
  const [chat, setChat] = useState<'low' | 'typing' | 'raised'>(messageId ? 'raised' : 'low');
  const isChatEmpty = useUnsent('message', saved.id).length === 0 && saved.lastSequence === 0;
  const room = height / Math.max(1, screen.fontScale);
  const isRaised = chat === 'raised' || (chat === 'typing' && room < ROOM_FOR_ALL);
  const underChat = room < ROOM_FOR_AN_OPTION ? 'none' : 'oneOption';
  const aboveChat = room < ROOM_FOR_ALL ? 'tight' : 'roomy';
  const noteTyping = (): void => setChat((now) => (now === 'low' ? 'typing' : now));
  useMarkSeen(saved.state === 'open' ? undefined : saved.revision, (revision) =>
    markPollSeen(saved.id, revision),
  );

  function toggle(): void {
    if (isRaised) Keyboard.dismiss();
    setChat(isRaised ? 'low' : 'raised');
  }

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.board}>
      {chosen ? (
        <MeetupPane saved={saved} option={chosen} isFolded={isRaised} keepsTitle={underChat !== 'none'} />
      ) : (
        <OptionsPane saved={saved} fit={isRaised ? underChat : aboveChat} />
      )}
      <ChatDrawer
        isRaised={isRaised}
        minHeight={
          isChatEmpty
            ? Math.min(height, EMPTY_CHAT * Math.max(1, screen.fontScale))
            : Math.max(LOWEST_CHAT, height * CHAT_SHARE)
        }
        lowerLabel={t(chosen ? 'chat.showMeetup' : 'chat.lower')}
        onToggle={toggle}
      >
        <Chat poll={saved} messageId={messageId} onTyping={noteTyping} />
      </ChatDrawer>
    </View>
  );
}

// The first line is a tall touch target, so it can tuck into the header's padding.
const styles = StyleSheet.create({ board: { flex: 1, marginTop: -space.sm, overflow: 'hidden' } });
