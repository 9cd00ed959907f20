import type { Group } from '@porchlight/common/contracts/groups';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { PaletteProvider } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { darkPalette } from '../../../theme/palettes';
import { space } from '../../../theme/scales';
import { COVER_INK, coverStyles } from '../coverStyles';
import { useInviteSharing } from './useInviteSharing';

export function InviteCard({ group }: { group: Group }): ReactNode {
  const { t } = useWords();
  const { share, copy } = useInviteSharing(group);
  const { colour, inviteCode } = group;
  const palette = useMemo(
    () => ({ ...darkPalette, text: COVER_INK, muted: COVER_INK, accent: COVER_INK, onAccent: colour }),
    [colour],
  );
  return (
    <PaletteProvider value={palette}>
      <View style={[coverStyles.cover, { backgroundColor: colour }]}>
        <View>
          <Text kind="caption">{t('groups.invite.code')}</Text>
          <Text kind="title" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
            {`${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`}
          </Text>
          <Text kind="meta">{t('groups.invite.hint')}</Text>
        </View>
        <Row wrap style={styles.actions}>
          {share && (
            <Button
              compact
              glyph={Share2}
              label={t('groups.invite.share')}
              onPress={share}
              style={styles.action}
            />
          )}
          <Button
            compact
            look={share ? 'outlined' : 'filled'}
            glyph={Link}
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
