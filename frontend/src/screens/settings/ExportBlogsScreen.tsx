import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen, ScrollBody } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { Text } from '../../components/Text';
import { useWayToGroups } from '../../components/useWayToGroups';
import { ExportBlogRow } from '../../features/account/ExportRow';
import { useGroups } from '../../services/groups';
import type { ScreenProps } from '../../utils/routes';

export function ExportBlogsScreen({ navigation }: ScreenProps<'ExportBlogs'>): ReactNode {
  const { t } = useTranslation();
  const wayToGroups = useWayToGroups();
  return (
    <Screen>
      <Header title={t('exporting.blog.pick')} onBack={navigation.goBack} />
      <Loaded query={useGroups()} skeleton={[66, 180]}>
        {(groups) =>
          groups.length === 0 ? (
            <EmptyState icon={BookOpen} text={t('exporting.blog.noGroups')} action={wayToGroups} />
          ) : (
            <ScrollBody>
              <Text tone="muted">{t('exporting.blog.intro')}</Text>
              <SettingsCard>
                {groups.map((group) => (
                  <ExportBlogRow
                    key={group.id}
                    group={group}
                    content={{
                      label: group.name,
                      leading: <Avatar name={group.name} colour={group.colour} />,
                    }}
                  />
                ))}
              </SettingsCard>
            </ScrollBody>
          )
        }
      </Loaded>
    </Screen>
  );
}
