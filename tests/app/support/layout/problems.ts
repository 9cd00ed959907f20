import { act } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { mockDisplay, type Display } from '../native/display';
import { textOf, type Box } from './boxes';
import { layOut, setDisplay, setKeyboard } from './window';

/** The part of the window in which a view can be seen, with all the scrolling that there is. */
interface Reach {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** In points: rounding, and the blank edge of a line of text. */
const SLACK = 2;

/** A scroller lower than this shows too little to be used. */
const LOWEST_SCROLLER = 44;

const nameOf = (node: any) =>
  `"${(node.props['aria-label'] ?? node.props.accessibilityLabel ?? textOf(node)).slice(0, 40)}"`;
const roleOf = ({ props }: any) => props.role ?? props.accessibilityRole;
const isControl = (node: any) =>
  node.props.onClick || node.type === 'TextInput' || /^(switch|slider|adjustable)$/.test(roleOf(node));
const isForScreenReaders = (style: any) => style.width === 1 && style.height === 1;
const isHidden = ({ node: { props }, style }: Box) =>
  props['aria-hidden'] || props.accessibilityElementsHidden || isForScreenReaders(style);

function problemsIn(box: Box, reach: Reach): string[] {
  const { node, style, layout, left, top, measure, children } = box;
  // A tab bar stays behind the keyboard, as in any app.
  if (isHidden(box) || (roleOf(node) === 'tab' && Keyboard.isVisible())) return [];
  const seen = {
    left: Math.max(reach.left, left),
    right: Math.min(reach.right, left + layout.width),
    top: Math.max(reach.top, top),
    bottom: Math.min(reach.bottom, top + layout.height),
  };
  const [width, height] = [Math.max(0, seen.right - seen.left), Math.max(0, seen.bottom - seen.top)];
  const size = (...sides: number[]) => sides.map(Math.round).join('x');

  if (isControl(node) || (node.type === 'Text' && textOf(node))) {
    const needed =
      node.type === 'Text' ? Math.max(layout.height, measure!(layout.width).height) : layout.height;
    if (!width || !height || width < layout.width - SLACK || height < needed - SLACK)
      return [`${nameOf(node)} shows ${size(width, height)} of ${size(layout.width, needed)}`];
  }
  if (node.type === 'RCTScrollView') {
    const content = children[0]!.layout;
    if (!layout.height || height < Math.min(LOWEST_SCROLLER, content.height) - SLACK)
      return [`the scroller of ${nameOf(node)} shows ${size(width, height)}`];
    if (node.props.scrollEnabled !== false) {
      if (node.props.horizontal) seen.right += Math.max(0, content.width - layout.width);
      else seen.bottom += Math.max(0, content.height - layout.height);
    }
  }
  const clips = (style.overflow ?? 'visible') !== 'visible';
  // Words that spill out of their button count as clipped too.
  const holds = (child: Box) => clips || (isControl(node) && child.style.position !== 'absolute');
  return children.flatMap((child) => problemsIn(child, holds(child) ? seen : reach));
}

const fieldsIn = (box: Box): any[] => {
  if (isHidden(box)) return [];
  return box.node.type === 'TextInput' ? [box.node] : box.children.flatMap(fieldsIn);
};

function problemsOn(layer: Box) {
  const { width, height, fontScale } = mockDisplay.current;
  const keyboard = Keyboard.metrics();
  const where = `${width}x${height}, text ${fontScale * 100}%${keyboard ? ', keyboard up' : ''}`;
  const reach = { left: 0, right: width, top: 0, bottom: keyboard?.screenY ?? height };
  return problemsIn(layer, reach).map((problem) => `${where}: ${problem}`);
}

async function problemsWhileTyping({ props }: any) {
  const event = { nativeEvent: {} };
  await act(async () => {
    props.onFocus?.(event);
    setKeyboard(true);
  });
  const problems = problemsOn(await layOut());
  await act(async () => {
    props.onBlur?.(event);
    setKeyboard(false);
  });
  return problems;
}

/**
 * What cannot be seen whole on the topmost layer, however it is scrolled: on this display and on the others,
 * and with the keyboard up if there is a field.
 */
export async function layoutProblems(others: Display[] = []) {
  const own = mockDisplay.current;
  const problems = [];
  try {
    for (const display of [own, ...others]) {
      if (display !== own) await act(async () => setDisplay(display));
      const layer = await layOut();
      const field = fieldsIn(layer).at(-1);
      problems.push(...problemsOn(layer), ...(field ? await problemsWhileTyping(field) : []));
    }
  } finally {
    if (others.length) await act(async () => setDisplay(own));
  }
  await layOut();
  return problems;
}
