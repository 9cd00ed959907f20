import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Header } from '../../../components/Header';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useWords } from '../../../contexts/words';
import { useEntry } from '../../../services/calendar';
import { space } from '../../../theme/scales';
import { isMissing } from '../../../utils/faults';
import type { ScreenProps } from '../../../utils/routes';
import { toShown } from '../../../utils/shownEntry';
import { GroupPickerSheet } from '../GroupPickerSheet';
import { useWritePost } from '../useWritePost';
import { EntryCover } from './EntryCover';
import { MeetupDetails } from './MeetupDetails';
import { PersonalActions } from './PersonalActions';
import { PersonalDetails } from './PersonalDetails';
import { Stories } from './Stories';

export function EntryScreen({ navigation, route: { params } }: ScreenProps<'Entry'>): ReactNode {
  const { t } = useWords();
  const query = useEntry(params);
  const [write, groupQuestion] = useWritePost();
  return (
    <Screen>
      <Header onBack={navigation.goBack}>
        {query.data?.kind === 'personal' && !isMissing(query.error) && <PersonalActions entry={query.data} />}
      </Header>
      <Loaded query={query} skeleton={[160, 56, 100]}>
        {(entry) => (
          <>
            <ScrollBody gap={space.gutter}>
              <EntryCover entry={toShown(entry)} />
              {entry.groupId ? (
                <MeetupDetails groupId={entry.groupId} pollId={entry.id} title={entry.title} />
              ) : (
                <PersonalDetails entry={entry} />
              )}
              <Stories
                repeats={entry.repeats}
                kind={params.kind}
                entryId={entry.id}
                occurrenceStart={entry.occurrenceStart}
              />
            </ScrollBody>
            <Footer>
              <Button glyph={SquarePen} label={t('calendar.write.action')} onPress={() => write(entry)} />
            </Footer>
          </>
        )}
      </Loaded>
      <GroupPickerSheet {...groupQuestion} />
    </Screen>
  );
}
