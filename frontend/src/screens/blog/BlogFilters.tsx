import type { Author } from '@porchlight/common/contracts/author';
import { FORMER_MEMBERS } from '@porchlight/common/contracts/posts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { ProfileAvatar } from '../../features/account/ProfileAvatar';
import { useBlogOutline, type BlogFilter } from '../../services/blog';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { firstDayOf } from '../../utils/days';
import { nameOf } from '../../utils/text';
import { MonthSheet } from './MonthSheet';

/** The props of each part of the Blog section. */
export interface Filtered {
  groupId: string;
  filter: BlogFilter;
  onFilter(filter: BlogFilter): void;
}

export const narrows = ({ authorProfileId, month }: BlogFilter): boolean => !!(authorProfileId ?? month);

interface Props extends Filtered {
  showsPhotos: boolean;
  onShowsPhotos(showsPhotos: boolean): void;
}

/** Undefined stands for everyone, and null for former members. */
type AuthorChoice = Author | null | undefined;

const filterValueOf = (author: AuthorChoice): string | undefined =>
  author === null ? FORMER_MEMBERS : author?.id;

export function BlogFilters({ groupId, filter, onFilter, showsPhotos, onShowsPhotos }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [sheet, setSheet] = useState<'author' | 'month'>();
  const { data: outline } = useBlogOutline(groupId, filter.authorProfileId);
  if (outline?.months.length === 0 && !narrows(filter) && !showsPhotos) return null;

  const { authors = [], months = [], hasFormerMembers } = outline ?? {};
  const choices: AuthorChoice[] = [undefined, ...authors, ...(hasFormerMembers ? [null] : [])];
  const chosenAuthor = choices.find((author) => filterValueOf(author) === filter.authorProfileId);
  const labelOf = (author: AuthorChoice): string =>
    author === undefined ? t('blog.filter.everyone') : nameOf(author, t);
  const close = (): void => setSheet(undefined);
  return (
    <Row style={styles.bar}>
      <View style={styles.author}>
        <Chip
          label={labelOf(chosenAuthor)}
          leading={
            chosenAuthor !== undefined ? (
              <ProfileAvatar author={chosenAuthor} size={24} style={styles.face} />
            ) : (
              <Icon icon={Users} size={16} />
            )
          }
          onPress={() => setSheet('author')}
        />
      </View>
      <View style={styles.month}>
        <Chip
          label={filter.month ? dates.month(firstDayOf(filter.month)) : t('blog.filter.latest')}
          leading={<Icon icon={CalendarDays} size={16} tone={filter.month ? 'accent' : 'text'} />}
          onPress={() => setSheet('month')}
        />
      </View>
      <IconButton
        icon={showsPhotos ? LayoutList : LayoutGrid}
        size={22}
        label={t(showsPhotos ? 'blog.filter.posts' : 'blog.filter.photos')}
        onPress={() => onShowsPhotos(!showsPhotos)}
        style={styles.view}
      />
      <MenuSheet
        open={sheet === 'author'}
        onClose={close}
        title={t('blog.filter.author')}
        items={choices.map((author) => ({
          label: labelOf(author),
          leading: author !== undefined ? <ProfileAvatar author={author} size={24} /> : <Icon icon={Users} />,
          chosen: author === chosenAuthor,
          onPress: () => onFilter({ ...filter, authorProfileId: filterValueOf(author) }),
        }))}
      />
      <MonthSheet
        open={sheet === 'month'}
        onClose={close}
        months={months}
        chosen={filter.month}
        onChoose={(month) => onFilter({ ...filter, month })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.gutter, paddingRight: 10 },
  author: { flexShrink: 1 },
  month: { maxWidth: '52%' },
  face: { marginLeft: -space.sm },
  view: { marginLeft: 'auto' },
});
