import type { Group } from '@porchlight/common/contracts/groups';
import { invitePath } from '@porchlight/common/rules/links';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { copyText, showError } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { PaletteProvider } from '../../../contexts/palette';
import { darkPalette } from '../../../theme/palettes';
import { space } from '../../../theme/scales';
import { COVER_INK, coverStyles } from '../GroupCover';

interface InviteSharing {
  copy(): void;
  /** Left out where the device has no share sheet. */
  share?(): void;
}

export function useInviteSharing({ name, inviteCode }: Group): InviteSharing {
  const { t } = useTranslation();
  const { serverUrl, share } = useDevice();
  const link = serverUrl + invitePath(inviteCode);
  return {
    copy: () => copyText(link, t('groups.invite.copied')),
    share: share && (() => share(t('groups.invite.message', { name, link })).catch(showError)),
  };
}

export function InviteCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { share, copy } = useInviteSharing(group);
  const { colour, inviteCode } = group;
  const palette = { ...darkPalette, text: COVER_INK, muted: COVER_INK, accent: COVER_INK, onAccent: colour };
  return (
    <PaletteProvider value={palette}>
      <View style={[coverStyles.cover, { backgroundColor: colour }]}>
        <View>
          <Text variant="caption">{t('groups.invite.code')}</Text>
          <Text variant="title" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
            {`${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`}
          </Text>
          <Text variant="meta">{t('groups.invite.hint')}</Text>
        </View>
        <Row wrap style={styles.actions}>
          {share && (
            <Button
              compact
              icon={Share2}
              label={t('groups.invite.share')}
              onPress={share}
              style={styles.action}
            />
          )}
          <Button
            compact
            variant={share ? 'outlined' : 'filled'}
            icon={Link}
            label={t('groups.invite.copy')}
            onPress={copy}
            style={styles.action}
          />
        </Row>
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  code: { marginVertical: 2, letterSpacing: 2 },
  actions: { rowGap: space.sm, marginTop: space.xs },
  action: { flexGrow: 1, maxWidth: '100%' },
});

export function InviteButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { share, copy } = useInviteSharing(group);
  return <IconButton icon={UserRoundPlus} label={t('groups.invite.title')} onPress={share ?? copy} />;
}
