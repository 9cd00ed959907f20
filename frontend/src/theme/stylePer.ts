import { memoize } from '@porchlight/common/memoize';
import { StyleSheet, type TextStyle } from 'react-native';

/** For a style that takes a few values over and over. A browser applies an inline one far more slowly. */
export const stylePer = <Value extends number | string, Style extends TextStyle>(
  build: (value: Value) => Style,
): ((value: Value) => Style) =>
  memoize(200, (value: Value) => StyleSheet.create({ style: build(value) }).style);
