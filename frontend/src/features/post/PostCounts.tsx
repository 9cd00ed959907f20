import type { PostSummary } from '@porchlight/common/contracts/posts';
import Heart from 'lucide-react-native/icons/heart';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { space } from '../../theme/scales';

const counted = [
  { field: 'photoCount', glyph: Image, words: 'blog.photos' },
  { field: 'commentCount', glyph: MessageCircle, words: 'blog.comments' },
  { field: 'heartCount', glyph: Heart, words: 'blog.hearts' },
] as const;

export function PostCounts({ post }: { post: PostSummary }): ReactNode {
  const { t } = useWords();
  return (
    <Row gap={10}>
      {counted.map(
        ({ field, glyph, words }) =>
          post[field] > 0 && (
            <Row key={field} gap={space.xs} role="img" aria-label={t(words, { count: post[field] })}>
              <Icon glyph={glyph} size={16} />
              <Text kind="meta" tone="text">
                {post[field]}
              </Text>
            </Row>
          ),
      )}
    </Row>
  );
}
