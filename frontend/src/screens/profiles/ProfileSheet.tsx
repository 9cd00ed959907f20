import { profileFields, type Profile } from '@porchlight/common/contracts/profiles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/feedback';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { useWords } from '../../contexts/words';
import { useRecordForm } from '../../features/forms/useRecordForm';
import { usePickAvatar } from '../../features/photos/usePickAvatar';
import { useCreateProfile, useProfiles, useRetireProfile, useUpdateProfile } from '../../services/profiles';
import { translator } from '../../utils/language';
import { AvatarField } from './AvatarField';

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
    title: translator.t('groups.profiles.removeTitle', { name: nickname }),
    message: translator.t('groups.profiles.removeMessage'),
    action: translator.t('general.remove'),
    danger: true,
  });

export function ProfileSheet({ groupId, profile: chosen, open, onClose, onDone }: Props): ReactNode {
  const { t } = useWords();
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
            glyph={Trash}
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
        busy={write.isPending}
        disabled={picking.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
