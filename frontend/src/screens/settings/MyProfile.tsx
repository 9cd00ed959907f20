import { displayName, type User } from '@porchlight/common/contracts/me';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Avatar } from '../../components/Avatar';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { useRecordForm } from '../../features/forms/useRecordForm';
import { useMe, useUpdateMe } from '../../services/me';
import { radius, space } from '../../theme/scales';

const schema = z.object({ displayName });

interface Props {
  me: User;
  open: boolean;
  onClose(): void;
}

function NameSheet({ me, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateMe().mutateAsync;
  const { form, write, submit } = useRecordForm({
    schema,
    values: { displayName: me.displayName },
    open,
    edited: me,
    update: (_, changes) => update(changes),
    onSaved: onClose,
  });
  return (
    <Sheet
      open={open}
      onUp={() => form.setFocus('displayName')}
      onClose={onClose}
      title={t('settings.changeName')}
    >
      <Text tone="muted">{t('settings.nameHint')}</Text>
      <FormField
        control={form.control}
        name="displayName"
        label={t('settings.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <InlineError error={write.error} />
      <Button label={t('general.save')} loading={write.isPending} onPress={submit} />
    </Sheet>
  );
}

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
