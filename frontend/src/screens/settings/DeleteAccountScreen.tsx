import BookX from 'lucide-react-native/icons/book-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner, InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirm, showToast } from '../../components/feedback';
import { Header } from '../../components/Header';
import { Screen, ScrollBody } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { ExportMyDataRow } from '../../features/account/ExportRow';
import { useForgetUser } from '../../features/account/useForgetUser';
import { useGroups } from '../../services/groups';
import { useDeleteMe } from '../../services/me';
import { usePremiumStatus } from '../../services/premium';
import { toGroup, type ScreenProps } from '../../utils/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const owned = useGroups().data?.filter(({ role }) => role === 'owner') ?? [];
  const renews = usePremiumStatus().data?.renews;
  const [posts, setPosts] = useState<'keep' | 'delete'>('keep');
  const forgetUser = useForgetUser();
  const deletion = useDeleteMe(async () => {
    await forgetUser();
    showToast(t('account.deleted'));
  });

  async function deleteIfSure(): Promise<void> {
    const question = { title: t('account.confirm.title'), message: t(`account.confirm.${posts}`) };
    if (await confirm({ ...question, action: t('account.confirm.action'), danger: true }))
      deletion.mutate(posts);
  }

  return (
    <Screen>
      <Header title={t('account.title')} onBack={navigation.goBack} />
      <ScrollBody>
        <Text>{t('account.intro')}</Text>
        {owned.length > 0 && (
          <SettingsCard caption={t('account.owned.caption')} footnote={t('account.owned.note')}>
            {owned.map(({ id, name, colour }) => (
              <SettingsRow
                key={id}
                leading={<Avatar name={name} colour={colour} />}
                label={name}
                detail={t('account.owned.action')}
                onPress={() => navigation.navigate(...toGroup(id, 'members'))}
              />
            ))}
          </SettingsCard>
        )}
        <SettingsCard caption={t('account.whatHappens')}>
          <SettingsRow icon={Eraser} label={t('account.goes.title')} detail={t('account.goes.text')} />
          <SettingsRow
            icon={MessagesSquare}
            label={t('account.stays.title')}
            detail={t(`account.stays.${posts}`, { name: t('general.formerMember') })}
          />
        </SettingsCard>
        <SettingsCard caption={t('account.before')}>
          <ExportMyDataRow />
          <SwitchRow
            icon={BookX}
            label={t('account.postsToo.title')}
            detail={t('account.postsToo.text')}
            on={posts === 'delete'}
            onChange={(on) => setPosts(on ? 'delete' : 'keep')}
          />
        </SettingsCard>
        {renews && <Banner icon={CreditCard} text={t('account.subscription')} />}
        <InlineError error={deletion.error} />
        <Button
          variant="danger"
          label={t('account.action')}
          disabled={owned.length > 0}
          loading={deletion.isPending}
          onPress={deleteIfSure}
        />
      </ScrollBody>
    </Screen>
  );
}
