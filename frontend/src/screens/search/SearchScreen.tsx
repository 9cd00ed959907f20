import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useWords } from '../../contexts/words';
import { Bell } from '../../features/inbox/Bell';
import { useMe } from '../../services/me';
import { SearchBox } from './SearchBox';
import { SearchOffer } from './SearchOffer';

export function SearchScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen>
      <Header title={t('general.tabs.search')}>
        <Bell />
      </Header>
      {useMe().data?.isPremium ? <SearchBox /> : <SearchOffer />}
    </Screen>
  );
}
