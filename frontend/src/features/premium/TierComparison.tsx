import { plans } from '@porchlight/common/limits';
import Palette from 'lucide-react-native/icons/palette';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import { radius, space } from '../../theme/scales';
import { useColumnWidth } from '../../utils/layout';
import type { PremiumReason } from './openPaywall';

const ROOM_FOR_ICONS = 360;
/** Any larger, and words would break inside their columns. */
const snug = { maxFontSizeMultiplier: 1.25 };

/** What premium gives beside the free limits. The limit that the user just met stands out. */
export function TierComparison({ reason }: { reason: PremiumReason }): ReactNode {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const styles = useStyles();
  const showsIcons = useColumnWidth() >= ROOM_FOR_ICONS;
  const { free, premium } = plans;
  const perks = [
    ['themes', Palette, free.customThemes, t('premium.unlimited')],
    ['search', Search, t('premium.no'), t('premium.yes')],
    ['profiles', UsersRound, free.profilesPerGroup, t('premium.several')],
    ['flash', Zap, free.flashPhotosPerMonth, premium.flashPhotosPerMonth.toLocaleString(language)],
  ] as const;
  return (
    <View role="table" aria-label={t('premium.compare')} style={styles.table}>
      <Row role="row" gap={space.xs} style={styles.row}>
        <Text {...snug} role="columnheader" variant="tag" tone="muted" style={styles.perk}>
          {t('premium.compare')}
        </Text>
        <Text {...snug} role="columnheader" variant="tag" tone="muted" centred style={styles.free}>
          {t('premium.free')}
        </Text>
        <Text {...snug} role="columnheader" variant="tag" tone="accent" centred style={styles.premium}>
          {t('premium.name')}
        </Text>
      </Row>
      {perks.map(([perk, icon, inFree, inPremium]) => (
        <Row
          key={perk}
          role="row"
          gap={space.xs}
          style={[styles.row, styles.ruled, perk === reason && styles.met]}
        >
          <Row role="rowheader" gap={10} style={styles.perk}>
            {showsIcons && <Icon icon={icon} size={20} tone={perk === reason ? 'accent' : 'muted'} />}
            <Text {...snug} style={styles.words}>
              {t(`premium.perks.${perk}`)}
            </Text>
          </Row>
          <Text {...snug} role="cell" centred style={[styles.words, styles.free]}>
            {inFree}
          </Text>
          <Text {...snug} role="cell" variant="label" tone="accent" centred style={styles.premium}>
            {inPremium}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  table: { borderRadius: radius.md, borderWidth: 1, borderColor: palette.hairline, overflow: 'hidden' },
  row: { paddingLeft: 12, paddingRight: space.xs, paddingVertical: 10 },
  ruled: { minHeight: 46, borderTopWidth: 1, borderColor: palette.hairline },
  met: { backgroundColor: palette.accentWash },
  perk: { flex: 1 },
  words: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
  free: { width: '18%' },
  premium: { width: '28%' },
}));
