import type { ChatEvent, Quote } from '@porchlight/common/contracts/chat';
import isEqual from 'fast-deep-equal';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles, usePalette } from '../../../contexts/palette';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { describeOption } from '../../../features/meetups/optionLabels';
import { explainRejectedWrite } from '../../../features/meetups/rejectedWrites';
import type { UnsentMessage } from '../../../services/outbox/format';
import { useOutbox } from '../../../services/outbox/useOutbox';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import { useDates } from '../../../utils/dates';
import { useToday } from '../../../utils/days';
import { nameOf } from '../../../utils/text';
import { hasWords, type ChatLine } from './chatLines';

function UnsentNote({ unsent }: { unsent: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const online = useOnline();
  if (!unsent.refusal)
    return (
      <Row gap={space.xs}>
        <Icon icon={Clock} size={12} tone="muted" />
        <Text variant="meta" maxFontSizeMultiplier={1.4}>
          {t(online ? 'chat.sending' : 'chat.waiting')}
        </Text>
      </Row>
    );
  return (
    <Touchable onPress={() => explainRejectedWrite(outbox, unsent)} style={styles.target}>
      <Text variant="meta" tone="danger">
        {t('chat.notSent')}
      </Text>
    </Touchable>
  );
}

/** A new day and the first unread message share one line, as the lowered chat has room for few. */
function Divider({ line: { at, startsDay, startsUnread } }: { line: ChatLine }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const today = useToday();
  const rule = <View style={[styles.rule, !startsUnread && styles.unseen]} />;
  return (
    <Row style={styles.divider}>
      {rule}
      {startsDay && (
        <Text variant="tag" tone="muted" centred style={styles.shrinks}>
          {dates.nearDay(at, today)}
        </Text>
      )}
      {startsUnread && (
        <Text variant="tag" tone="accent" centred style={styles.shrinks}>
          {t('chat.newMessages')}
        </Text>
      )}
      {rule}
    </Row>
  );
}

/** Says what someone did to the meetup, or that a message was deleted. */
function EventLine({ event, author }: { event: ChatEvent; author: ChatLine['author'] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const key = event.kind === 'place' && !event.place ? 'noPlace' : event.kind;
  const when = 'start' in event ? describeOption(event, dates, t) : '';
  return (
    <Text variant="meta" centred style={useStyles().divider}>
      {key === 'deleted'
        ? t('chat.eventText.deleted')
        : t(`chat.event.${key}`, { replace: { ...event, when, name: nameOf(author, t) } })}
    </Text>
  );
}

export function QuotedMessage({ quote, tone }: { quote: Quote; tone: 'muted' | 'onAccent' }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.quote, { borderColor: usePalette()[tone] }]}>
      <Text variant="meta" tone={tone} numberOfLines={1}>
        {quote.text === null ? t('chat.eventText.deleted') : `${nameOf(quote.author, t)}: ${quote.text}`}
      </Text>
    </View>
  );
}

const AVATAR = 32;

interface Props {
  line: ChatLine;
  /** It is the message that a search led to. */
  isTarget: boolean;
  onHold(id: string): void;
}

export const ChatRow = memo(function ChatRow({ line, isTarget, onHold }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { isMine, unsent } = line;
  const variant = unsent ? (unsent.refusal ? 'refused' : 'pending') : isMine ? 'mine' : 'theirs';
  const showMenu = (): void => onHold(line.id);
  return (
    <View id={line.id}>
      {(line.startsDay || line.startsUnread) && <Divider line={line} />}
      {line.event && hasWords(line.event) ? (
        <Touchable
          accessibilityHint={t('chat.options')}
          onPress={showMenu}
          onLongPress={showMenu}
          style={styles.pressableLine}
        >
          <EventLine event={line.event} author={line.author} />
        </Touchable>
      ) : line.event ? (
        <EventLine event={line.event} author={line.author} />
      ) : (
        <View style={[styles.message, line.startsRun && styles.firstOfRun, isTarget && styles.highlighted]}>
          {!isMine && line.startsRun && (
            <Row gap={6} style={styles.byline}>
              <Text variant="tag" tone="muted" numberOfLines={1} style={styles.shrinks}>
                {nameOf(line.author, t)}
              </Text>
              <Text variant="meta" style={styles.time}>
                {dates.time(line.at)}
              </Text>
            </Row>
          )}
          <View style={[styles.sides, isMine && styles.mySide]}>
            {!isMine && (
              <View style={styles.avatar}>
                {line.startsRun && <ProfileAvatar author={line.author} size={AVATAR} />}
              </View>
            )}
            {/* A tap does the same as holding, for mice, keyboards and screen readers. */}
            <Touchable
              role="article"
              accessibilityHint={t('chat.options')}
              onPress={showMenu}
              onLongPress={showMenu}
              style={[styles.bubble, styles[variant]]}
            >
              {line.replyTo && (
                <QuotedMessage quote={line.replyTo} tone={variant === 'mine' ? 'onAccent' : 'muted'} />
              )}
              <LinkedText text={line.text} tone={variant === 'mine' ? 'onAccent' : 'text'} />
            </Touchable>
          </View>
          {isMine && line.endsRun && (
            <View style={styles.status}>
              {unsent ? (
                <UnsentNote unsent={unsent} />
              ) : (
                <Text variant="meta" style={styles.time}>
                  {dates.time(line.at)}
                </Text>
              )}
            </View>
          )}
        </View>
      )}
    </View>
  );
}, isEqual);

const useStyles = themedStyles((palette) => ({
  divider: { paddingTop: space.sm, paddingHorizontal: space.gutter },
  pressableLine: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  rule: { flex: 1, height: 1, backgroundColor: palette.accent, opacity: 0.4 },
  unseen: { opacity: 0 },
  message: { paddingHorizontal: space.gutter, paddingTop: 3 },
  firstOfRun: { paddingTop: space.sm },
  highlighted: {
    paddingTop: space.sm,
    paddingBottom: space.sm,
    marginTop: 3,
    backgroundColor: palette.accentWash,
  },
  byline: { marginLeft: AVATAR + space.sm + 12, marginBottom: 1 },
  shrinks: { flexShrink: 1 },
  time: { flexShrink: 0, fontSize: 12 },
  sides: { flexDirection: 'row', gap: space.sm, paddingRight: space.sm },
  mySide: { justifyContent: 'flex-end', paddingRight: 0, paddingLeft: AVATAR + space.lg },
  avatar: { width: AVATAR, paddingTop: 3 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.lg,
    userSelect: 'none',
  },
  theirs: { backgroundColor: palette.fill },
  mine: { backgroundColor: palette.accent },
  pending: { backgroundColor: palette.accentWash, borderColor: palette.accent, borderStyle: 'dashed' },
  refused: { backgroundColor: palette.dangerWash },
  status: { alignItems: 'flex-end' },
}));

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, paddingTop: 2 },
  quote: { marginBottom: 2, paddingLeft: space.sm, borderLeftWidth: 2 },
});
