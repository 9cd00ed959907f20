import type { Author } from '@porchlight/common/contracts/author';
import type { Post } from '@porchlight/common/contracts/posts';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { Faces } from '../../../features/account/Faces';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { useHeart } from '../../../services/posts';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';

/** My heart, and who else gave one. */
export function Hearts({ post, me }: { post: Post; me: Author }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const heart = useHeart(post, me);
  const [listed, setListed] = useState(false);
  const { hearts } = post;
  const given = hearts.some(({ userId }) => userId === me.userId);
  const count = t('blog.hearts', { count: hearts.length });
  return (
    <View style={styles.end}>
      <Row gap={12}>
        <Touchable
          label={t(given ? 'blog.heart.takeBack' : 'blog.heart.give')}
          onPress={() => heart.mutate(!given)}
          style={[styles.heart, given && styles.given]}
        >
          <Icon icon={Heart} tone={given ? 'onAccent' : 'accent'} filled={given} />
        </Touchable>
        {hearts.length ? (
          <Touchable onPress={() => setListed(true)} style={styles.givers}>
            <View style={styles.words}>
              <Text variant="label">{count}</Text>
              <Text variant="meta" numberOfLines={2}>
                {hearts.map(({ nickname }) => nickname).join(', ')}
              </Text>
            </View>
            <Faces authors={hearts} size={32} />
          </Touchable>
        ) : (
          <Text variant="meta" style={styles.words}>
            {t('blog.heart.none')}
          </Text>
        )}
      </Row>
      <InlineError error={heart.error} />
      <Sheet open={listed} onClose={() => setListed(false)} title={count}>
        <SettingsCard>
          {hearts.map((author) => (
            <SettingsRow
              key={author.id}
              label={author.nickname}
              leading={<ProfileAvatar author={author} size={32} />}
            />
          ))}
        </SettingsCard>
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  end: { gap: 12 },
  heart: { padding: 12, borderRadius: radius.pill, backgroundColor: palette.accentWash },
  given: { backgroundColor: palette.accent },
  givers: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
