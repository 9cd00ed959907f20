import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { useMe } from '../../services/me';
import { radius, space } from '../../theme/scales';
import { NameSheet } from './NameSheet';

export function MyProfile(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe().data;
  const [renaming, setRenaming] = useState(false);
  if (!me) return null;
  return (
    <>
      <Touchable onPress={() => setRenaming(true)} style={styles.profile}>
        <View>
          <Avatar name={me.displayName} size={80} />
          <View role="img" aria-label={t('settings.changeName')} style={styles.pencil}>
            <Icon icon={Pencil} size={14} tone="ground" />
          </View>
        </View>
        <View style={styles.words}>
          <Text variant="heading">{me.displayName}</Text>
          {!!me.email && <Text variant="meta">{me.email}</Text>}
          {me.isPremium && <Tag icon={Sparkles} label={t('premium.name')} style={styles.tag} />}
        </View>
      </Touchable>
      <NameSheet me={me} open={renaming} onClose={() => setRenaming(false)} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.md },
  pencil: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 6,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.ground,
    backgroundColor: palette.text,
  },
  words: { flex: 1, gap: 2 },
  tag: { alignSelf: 'flex-start', marginTop: 2 },
}));
