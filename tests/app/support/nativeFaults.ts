import { screen } from '@testing-library/react-native';

function problemsIn(node: any, parent?: any, readAsOne?: any): string[] {
  if (typeof node === 'string') return parent?.type === 'Text' ? [] : [`"${node}" is outside any Text.`];
  const { accessible, onClick, onChangeText, 'aria-label': label, accessibilityLabel = label } = node.props;
  const errors: string[] = [];
  if (readAsOne && (onClick || onChangeText))
    errors.push(`VoiceOver cannot reach "${accessibilityLabel}", which is inside an accessible view.`);
  const group = readAsOne ?? (accessible ? node : undefined);
  return errors.concat(...(node.children ?? []).map((child: unknown) => problemsIn(child, node, group)));
}

/** What is on the screen that a browser forgives and a phone does not. */
export const nativeProblems = () => [
  ...new Set([screen.toJSON() ?? []].flat().flatMap((node) => problemsIn(node))),
];
