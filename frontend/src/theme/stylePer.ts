import { StyleSheet, type TextStyle } from 'react-native';

/** For a style that takes a few values over and over. A browser applies an inline one far more slowly. */
export function stylePer<Value, Style extends TextStyle>(
  build: (value: Value) => Style,
): (value: Value) => Style {
  const made = new Map<Value, Style>();
  return (value) => {
    let style = made.get(value);
    if (!style) made.set(value, (style = StyleSheet.create({ style: build(value) }).style));
    return style;
  };
}
