import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/Banner';
import { useGroups } from '../../services/groups';
import { useNow } from '../../utils/serverClock';
import { describeBirthday, nextBirthdayIn } from './birthdays';

interface Props {
  groupId: string;
  style?: StyleProp<ViewStyle>;
}

/** Offers to plan something for the birthday on the group's card, if there is one. */
export function BirthdayBanner({ groupId, style }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const group = useGroups().data?.find(({ id }) => id === groupId);
  const birthday = group && nextBirthdayIn(group, now);
  if (!birthday) return null;
  return (
    <Banner
      icon={Cake}
      title={describeBirthday(birthday, now, t)}
      text={t('sharing.birthday.plan')}
      onPress={() =>
        navigation.navigate('PollEditor', { groupId, date: birthday.day, birthdayOf: birthday.userId })
      }
      style={style}
    />
  );
}
