import type { InvitePreview } from '@porchlight/common/contracts/groups';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFocusHolder } from '../../../components/useWebPage';
import { useJoinGroup } from '../../../services/groups';
import { toGroup } from '../../../utils/routes';
import { COVER_INK, coverStyles } from '../GroupCover';

interface Props {
  inviteCode: string;
  group: InvitePreview;
  onEntered(): void;
}

/** Shows what a code leads to. Nobody joins a group unawares. */
export function Invitation({ inviteCode, group, onEntered }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const join = useJoinGroup();
  // It replaces the field that had the focus.
  const cover = useFocusHolder();
  const enter = (): void => {
    onEntered();
    navigation.navigate(...toGroup(group.id));
  };
  return (
    <>
      <View ref={cover} style={[coverStyles.cover, { backgroundColor: group.colour }]}>
        <Text variant="title" style={coverStyles.ink}>
          {group.name}
        </Text>
        <Row>
          <Icon icon={Users} size={18} colour={COVER_INK} />
          <Text style={coverStyles.ink}>
            {`${t('groups.friends', { count: group.memberCount })} · ${t('groups.join.host', { name: group.ownerName })}`}
          </Text>
        </Row>
      </View>
      <Text tone="muted">{t(group.isMember ? 'groups.join.already' : 'groups.join.privacy')}</Text>
      <InlineError error={join.error} />
      {group.isMember ? (
        <Button label={t('groups.join.open')} onPress={enter} />
      ) : (
        <Button
          label={t('groups.join.action')}
          loading={join.isPending}
          onPress={() => join.mutate(inviteCode, { onSuccess: enter })}
        />
      )}
    </>
  );
}
