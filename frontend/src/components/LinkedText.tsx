import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { findLinks } from '../utils/findLinks';
import { openAddress } from './feedback';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

function withLinks(text: string): ReactNode {
  const links = findLinks(text);
  if (!links.length) return text;
  const parts = links.flatMap(({ href, start, end }, index) => [
    text.slice(links[index - 1]?.end, start),
    <NativeText key={start} role="link" onPress={() => openAddress(href)} style={styles.link}>
      {text.slice(start, end)}
    </NativeText>,
  ]);
  return [...parts, text.slice(links.at(-1)?.end)];
}

/** What someone typed, with its web and mail addresses made tappable. */
export function LinkedText({ text, ...rest }: Props): ReactNode {
  return <Text {...rest}>{withLinks(text)}</Text>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
