import { profileFields, type Profile, type ProfileFields } from '@porchlight/common/contracts/profiles';
import type { UseMutationResult } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirm } from '../../components/feedback';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { FormField } from '../../components/TextField';
import { ProfileAvatar } from '../../features/account/ProfileAvatar';
import { useRecordForm } from '../../features/forms/useRecordForm';
import { usePickAvatar } from '../../features/photos/pickPhotos';
import { useCreateProfile, useProfiles, useRetireProfile, useUpdateProfile } from '../../services/profiles';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import { i18n } from '../../utils/i18n';

interface AvatarFieldProps {
  control: Control<ProfileFields>;
  colourIndex?: number;
  picking: UseMutationResult<string | null, Error, void>;
}

function AvatarField({ control, colourIndex, picking }: AvatarFieldProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const nickname = useWatch({ control, name: 'nickname' }).trim() || '?';
  const { value, onChange } = useController({ control, name: 'avatarMediaId' }).field;
  return (
    <Row gap={space.md} style={styles.row}>
      <ProfileAvatar author={{ nickname, colourIndex, avatarMediaId: value ?? null }} size={80} />
      <View style={styles.actions}>
        <Button
          compact
          variant="quiet"
          icon={ImagePlus}
          label={t('groups.profiles.choosePhoto')}
          loading={picking.isPending}
          disabled={!online}
          onPress={() => picking.mutate(undefined, { onSuccess: (mediaId) => mediaId && onChange(mediaId) })}
        />
        {!!value && (
          <Button
            compact
            variant="plain"
            label={t('groups.profiles.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Row>
  );
}

interface Props {
  groupId: string;
  /** Left out for a new one. */
  profile?: Profile;
  open: boolean;
  onClose(): void;
  /** It has been saved or removed, and the sheet has gone. */
  onDone(): void;
}

export const confirmRemoval = ({ nickname }: Profile): Promise<boolean> =>
  confirm({
    title: i18n.t('groups.profiles.removeTitle', { name: nickname }),
    message: i18n.t('groups.profiles.removeMessage'),
    action: i18n.t('general.remove'),
    danger: true,
  });

export function ProfileSheet({ groupId, profile: chosen, open, onClose, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const mine = useProfiles(groupId).data;
  const profile = mine?.find(({ id }) => id === chosen?.id) ?? chosen;
  const create = useCreateProfile(groupId).mutateAsync;
  const update = useUpdateProfile(groupId).mutateAsync;
  const retire = useRetireProfile(groupId);
  const picking = usePickAvatar(groupId);
  const { form, write, submit } = useRecordForm({
    schema: profileFields,
    values: { nickname: profile?.nickname ?? '', avatarMediaId: profile?.avatarMediaId ?? null },
    open,
    edited: profile,
    existing: mine,
    create: (fields, id) => create({ ...fields, id }),
    update: ({ id }, changes) => update({ ...changes, id }),
    onSaved: onClose,
  });

  return (
    <Sheet
      title={t(profile ? 'groups.profiles.edit' : 'groups.profiles.new')}
      open={open}
      onClose={onClose}
      onGone={() => (write.isSuccess || retire.isSuccess) && onDone()}
      actions={
        profile?.isFirst === false && (
          <IconButton
            icon={Trash}
            size={22}
            tone="danger"
            label={t('groups.profiles.remove')}
            onPress={async () =>
              (await confirmRemoval(profile)) && retire.mutate(profile.id, { onSuccess: onClose })
            }
          />
        )
      }
    >
      <AvatarField control={form.control} colourIndex={mine?.[0]?.colourIndex} picking={picking} />
      <FormField
        control={form.control}
        name="nickname"
        label={t('groups.profiles.nickname')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => picking.isPending || submit()}
      />
      <InlineError error={write.error ?? retire.error ?? picking.error} />
      <Button
        label={t('general.save')}
        loading={write.isPending}
        disabled={picking.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 88 }, actions: { flex: 1 } });
