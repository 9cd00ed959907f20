import { screen } from '@testing-library/react-native';

function faultsIn(node: any, parent?: any, readAsOne?: any): string[] {
  if (typeof node === 'string') return parent?.type === 'Text' ? [] : [`"${node}" is outside any Text.`];
  const { accessible, onClick, onChangeText, 'aria-label': label, accessibilityLabel = label } = node.props;
  const faults: string[] = [];
  if (readAsOne && (onClick || onChangeText))
    faults.push(`VoiceOver cannot reach "${accessibilityLabel}", which is inside an accessible view.`);
  const group = readAsOne ?? (accessible ? node : undefined);
  return faults.concat(...(node.children ?? []).map((child: unknown) => faultsIn(child, node, group)));
}

/** What is on the screen that a browser forgives and a phone does not. */
export const nativeFaults = () => [
  ...new Set([screen.toJSON() ?? []].flat().flatMap((node) => faultsIn(node))),
];
