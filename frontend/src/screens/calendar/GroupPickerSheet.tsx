import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { showError } from '../../components/feedback';
import { Loaded } from '../../components/Loaded';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../contexts/session';
import { useGroups } from '../../services/groups';
import { blankDraft, saveDraft, titleFromEntry } from '../../services/stores/drafts';
import { dayOf } from '../../utils/dates';
import { toGroups } from '../../utils/routes';
import { paramsOf, type AnyEntry } from '../../utils/shownEntry';

interface GroupQuestion {
  open: boolean;
  onClose(): void;
  onChoose(groupId: string): void;
}

/** Opens the post editor on an entry. A personal one belongs to no group, so `GroupPickerSheet` asks first. */
export function useWritePost(): [write: (entry: AnyEntry) => void, question: GroupQuestion] {
  const navigation = useNavigation();
  const { userId } = useSession();
  const [waiting, setWaiting] = useState<AnyEntry>();
  const write = (entry: AnyEntry): void => {
    if (entry.groupId) navigation.navigate('PostEditor', { groupId: entry.groupId, ...paramsOf(entry) });
    else setWaiting(entry);
  };
  const onClose = (): void => setWaiting(undefined);

  function onChoose(groupId: string): void {
    onClose();
    if (!waiting) return;
    const params = paramsOf(waiting);
    if (params) return navigation.navigate('PostEditor', { groupId, ...params });
    // The server knows nothing of the phone's own events, so their posts get a title and a date but no link.
    const draft = { ...blankDraft(groupId), title: titleFromEntry(waiting), date: dayOf(waiting.start) };
    saveDraft(userId, draft).then(
      () => navigation.navigate('PostEditor', { groupId, draftId: draft.id }),
      showError,
    );
  }

  return [write, { open: !!waiting, onClose, onChoose }];
}

export function GroupPickerSheet({ open, onClose, onChoose }: GroupQuestion): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGroups();

  function leaveForGroups(): void {
    onClose();
    navigation.navigate(...toGroups());
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('calendar.write.pickGroup')}>
      <Loaded query={query} skeleton={[50, 50]}>
        {(groups) =>
          groups.length ? (
            <SettingsCard footnote={t('calendar.write.privacy')}>
              {groups.map(({ id, name, colour }) => (
                <SettingsRow
                  key={id}
                  leading={<Avatar name={name} colour={colour} />}
                  label={name}
                  onPress={() => onChoose(id)}
                />
              ))}
            </SettingsCard>
          ) : (
            <EmptyState
              icon={Users}
              text={t('calendar.write.noGroups')}
              action={{ label: t('general.toGroups'), onPress: leaveForGroups }}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
