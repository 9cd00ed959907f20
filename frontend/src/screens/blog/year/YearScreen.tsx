import type { GroupYear } from '@porchlight/common/contracts/years';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { List } from '../../../components/List';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { Caption, Text } from '../../../components/Text';
import { PhotoBanner } from '../../../features/photos/PhotoBanner';
import { HeaderOverCover, useCoverUnderHeader } from '../../../features/posts/HeaderOverCover';
import { useGroupYear } from '../../../services/blog';
import { useGroup } from '../../../services/groups';
import { space } from '../../../theme/scales';
import { useColumnWidth } from '../../../utils/layout';
import { toGroup, type ScreenProps } from '../../../utils/routes';
import { YearCounts, YearFaces, YearMeetup, YearPhotos } from './YearSections';

const COVER_HEIGHT = 260;

interface Props {
  groupId: string;
  year: string;
  review: GroupYear;
  onYear(year: number): void;
}

function YearPage({ groupId, year, review, onYear }: Props): ReactNode {
  const { t } = useTranslation();
  const { counts, faces, meetups, previous, next } = review;
  const [cover] = review.photos;
  const width = useColumnWidth();
  const name = useGroup(groupId).data?.name;
  const { underHeader, onScroll } = useCoverUnderHeader(!!cover);
  const head = (
    <>
      <View style={styles.cover}>
        <PhotoBanner photo={cover} width={width} height={COVER_HEIGHT + underHeader} style={styles.titles}>
          <Text variant="caption" tone="accent">
            {name}
          </Text>
          <ScreenTitle variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
            {t('year.title', { year })}
          </ScreenTitle>
        </PhotoBanner>
      </View>
      {counts.meetups + counts.posts > 0 ? (
        <YearCounts counts={counts} />
      ) : (
        <EmptyState icon={CalendarHeart} text={t('year.empty')} />
      )}
      {cover && <Caption style={styles.heading}>{t('year.bestLoved')}</Caption>}
      <YearPhotos groupId={groupId} photos={review.photos} />
      {faces.length > 0 && <Caption style={styles.heading}>{t('year.faces')}</Caption>}
      <YearFaces groupId={groupId} faces={faces} />
      {meetups.length > 0 && <Caption style={styles.heading}>{t('year.whenWeMet')}</Caption>}
    </>
  );
  const otherYears = (
    <Row wrap gap={12} style={styles.others}>
      {[previous, next].map(
        (other) =>
          other !== null && (
            <Button
              key={other}
              variant="outlined"
              label={t('year.title', { year: String(other) })}
              onPress={() => onYear(other)}
              style={styles.other}
            />
          ),
      )}
    </Row>
  );
  return (
    <View style={[styles.page, { marginTop: -underHeader }]}>
      <List
        data={meetups}
        keyExtractor={({ pollId }) => pollId}
        renderItem={({ item }) => <YearMeetup groupId={groupId} meetup={item} />}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        ListHeaderComponent={head}
        ListFooterComponent={otherYears}
      />
    </View>
  );
}

export function YearScreen({ navigation, route }: ScreenProps<'Year'>): ReactNode {
  const { groupId, year } = route.params;
  const query = useGroupYear(groupId, Number(year));
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate(...toGroup(groupId, 'blog'));
  return (
    <Screen>
      <HeaderOverCover header={<Header onBack={leave} />}>
        <Loaded query={query} skeleton={[220, 64, 240]}>
          {(review) => (
            <YearPage
              key={year}
              groupId={groupId}
              year={year}
              review={review}
              onYear={(other) => navigation.setParams({ year: String(other) })}
            />
          )}
        </Loaded>
      </HeaderOverCover>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  cover: { marginHorizontal: -space.gutter },
  titles: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  title: { fontSize: 40, lineHeight: 50 },
  heading: { marginTop: space.lg, marginBottom: 10 },
  others: { marginTop: space.lg },
  other: { flexGrow: 1 },
});
