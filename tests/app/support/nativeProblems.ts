import { screen } from '@testing-library/react-native';

const holdsSelectableText = (node: any): boolean =>
  !!node.props?.selectable || !!node.children?.some(holdsSelectableText);

// FlashList hands a row's index to its cell.
const recyclesSelectableText = (node: any): boolean =>
  node.props?.index === undefined ? !!node.children?.some(recyclesSelectableText) : holdsSelectableText(node);

function problemsIn(node: any, parent?: any, readAsOne?: any): string[] {
  if (typeof node === 'string') return parent?.type === 'Text' ? [] : [`"${node}" is outside any Text.`];
  const { accessible, onClick, onChangeText, 'aria-label': label, accessibilityLabel = label } = node.props;
  const problems: string[] = [];
  if (readAsOne && (onClick || onChangeText))
    problems.push(`VoiceOver cannot reach "${accessibilityLabel}", which is inside an accessible view.`);
  if (
    node.type === 'RCTScrollView' &&
    node.props.scrollsChildToFocus !== false &&
    recyclesSelectableText(node)
  )
    problems.push(
      'Android scrolls after selectable text in a recycled row, unless scrollsChildToFocus is off.',
    );
  const group = readAsOne ?? (accessible ? node : undefined);
  return problems.concat(...(node.children ?? []).map((child: unknown) => problemsIn(child, node, group)));
}

/** What is on the screen that a browser forgives and a phone does not. */
export const nativeProblems = () => [
  ...new Set([screen.toJSON() ?? []].flat().flatMap((node) => problemsIn(node))),
];
