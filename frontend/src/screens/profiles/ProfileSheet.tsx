import { zodResolver } from '@hookform/resolvers/zod';
import { profileFields, type Profile } from '@porchlight/common/contracts/profiles';
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { confirm } from '../../components/feedback';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { Sheet } from '../../components/Sheet';
import { useWords } from '../../contexts/words';
import { usePickAvatar } from '../../features/photos/usePickAvatar';
import { useCreateProfile, useRetireProfile, useUpdateProfile } from '../../services/profiles';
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

/** The form outlives the sheet, so closing it loses nothing. */
export function ProfileSheet({ groupId, profile, open, onClose, onDone }: Props): ReactNode {
  const { t } = useWords();
  const [id] = useState(() => profile?.id ?? randomUUID());
  const create = useCreateProfile(groupId);
  const update = useUpdateProfile(groupId);
  const retire = useRetireProfile(groupId);
  const picking = usePickAvatar(groupId);
  const save = profile ? update : create;
  const form = useForm({
    resolver: zodResolver(profileFields),
    defaultValues: { nickname: profile?.nickname ?? '', avatarMediaId: profile?.avatarMediaId ?? null },
  });
  const submit = form.handleSubmit(
    (fields) => picking.isPending || save.mutate({ ...fields, id }, { onSuccess: onClose }),
  );

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('groups.profiles.removeTitle', { name: profile?.nickname }),
      message: t('groups.profiles.removeMessage'),
      action: t('general.remove'),
      danger: true,
    });
    if (agreed) retire.mutate(id, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t(profile ? 'groups.profiles.edit' : 'groups.profiles.new')}
      open={open}
      onClose={onClose}
      onGone={() => (save.isSuccess || retire.isSuccess) && onDone()}
      actions={
        profile?.isFirst === false && (
          <IconButton
            glyph={Trash}
            size={22}
            tone="danger"
            label={t('groups.profiles.remove')}
            onPress={remove}
          />
        )
      }
    >
      <AvatarField control={form.control} picking={picking} />
      <FormField
        control={form.control}
        name="nickname"
        label={t('groups.profiles.nickname')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <InlineError error={save.error ?? retire.error ?? picking.error} />
      <Button
        label={t('general.save')}
        busy={save.isPending}
        disabled={picking.isPending}
        onPress={() => submit()}
      />
    </Sheet>
  );
}
