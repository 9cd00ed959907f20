import { tokenize } from 'linkifyjs';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { openAddress } from './openAddress';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

const safeAddress = /^(https?:\/\/|mailto:)/i;
/** Most messages fail this, and are spared the slow scan. */
const hintOfAddress = /[.:]\S/;

/** What someone typed, with its web and mail addresses made tappable. */
export function LinkedText({ text, ...rest }: Props): ReactNode {
  const parts = useMemo(
    () =>
      !hintOfAddress.test(text)
        ? text
        : tokenize(text).map((token, index) => {
            const address = token.toHref('https');
            if (!token.isLink || !safeAddress.test(address)) return token.v;
            return (
              <NativeText key={index} role="link" onPress={() => openAddress(address)} style={styles.link}>
                {token.v}
              </NativeText>
            );
          }),
    [text],
  );
  return <Text {...rest}>{parts}</Text>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
