import { useNavigation } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { themedStyles } from '../../contexts/palette';
import { useUnread } from '../../services/notifications';
import { radius } from '../../theme/scales';

export function Bell(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data, refetch } = useUnread();
  // Reading a chat or a post also reads its notification.
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  return (
    <IconButton
      icon={BellIcon}
      label={t(data?.count ? 'inbox.bellUnread' : 'inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {!!data?.count && <View style={styles.dot} />}
    </IconButton>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: {
    position: 'absolute',
    top: 6,
    right: 7,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.ground,
    backgroundColor: palette.accent,
  },
}));
