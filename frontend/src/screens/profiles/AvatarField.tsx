import type { ProfileFields } from '@porchlight/common/contracts/profiles';
import type { UseMutationResult } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useWords } from '../../contexts/words';
import { ProfileAvatar } from '../../features/people/ProfileAvatar';
import { space } from '../../theme/scales';
import { useOnline } from '../../utils/online';

interface Props {
  control: Control<ProfileFields>;
  colourIndex?: number;
  picking: UseMutationResult<string | null, Error, void>;
}

export function AvatarField({ control, colourIndex, picking }: Props): ReactNode {
  const { t } = useWords();
  const online = useOnline();
  const nickname = useWatch({ control, name: 'nickname' }).trim() || '?';
  const { value, onChange } = useController({ control, name: 'avatarMediaId' }).field;
  return (
    <Row gap={space.md} style={styles.row}>
      <ProfileAvatar author={{ nickname, colourIndex, avatarMediaId: value ?? null }} size={80} />
      <View style={styles.actions}>
        <Button
          compact
          look="quiet"
          glyph={ImagePlus}
          label={t('groups.profiles.choosePhoto')}
          busy={picking.isPending}
          disabled={!online}
          onPress={() => picking.mutate(undefined, { onSuccess: (mediaId) => mediaId && onChange(mediaId) })}
        />
        {!!value && (
          <Button
            compact
            look="plain"
            label={t('groups.profiles.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 88 }, actions: { flex: 1 } });
