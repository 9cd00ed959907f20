import { legalPath } from '@porchlight/common/contracts/legal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { openAddress } from '../../components/feedback';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../contexts/device';
import { space, TOUCH_SIZE } from '../../theme/scales';

const pages = ['privacy', 'terms', 'contact'] as const;

/** A browser gets a real anchor, which Enter follows. */
const linkTo = (href: string): object =>
  Platform.OS === 'web' ? { href, hrefAttrs: { target: '_blank' } } : { onPress: () => openAddress(href) };

export function LegalLinks(): ReactNode {
  const { t, i18n } = useTranslation();
  const { serverUrl } = useDevice();
  return (
    <Row wrap style={styles.links}>
      {pages.map((page) => (
        <Touchable
          key={page}
          role="link"
          {...linkTo(serverUrl + legalPath(page, i18n.language))}
          style={styles.link}
        >
          <Text variant="meta" style={styles.label}>
            {t(`safety.links.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  label: { textDecorationLine: 'underline' },
});
