// Lays a render tree out with Yoga, the engine that React Native uses on phones.
import { StyleSheet } from 'react-native';
import { mockDisplay } from '../native/display';
import { nodeRequire } from './nodeRequire';
import { measurerOf } from './text';

export interface Box {
  /** The view, as `screen.toJSON()` gives it. */
  node: any;
  style: any;
  /** Within the parent, as `onLayout` reports it. */
  layout: { x: number; y: number; width: number; height: number };
  /** Within the window, with nothing scrolled. */
  left: number;
  top: number;
  /** The size that its words need at a width. */
  measure?: ReturnType<typeof measurerOf>;
  children: Box[];
}

const { flatten } = StyleSheet;
const { loadYoga, ...enums } = nodeRequire('yoga-layout/load');
let yoga: any;
let config: any;

export async function startYoga() {
  yoga = await loadYoga();
  config = yoga.Config.create();
  config.setErrata(enums.Errata.All);
  config.setPointScaleFactor(3);
}

const pascal = (name: string) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const setters = new Map<string, (node: any, value: any) => void>();
const sizes = ['width', 'height', 'minWidth', 'minHeight', 'maxWidth', 'maxHeight', 'aspectRatio'];
for (const name of [...sizes, 'flex', 'flexGrow', 'flexShrink', 'flexBasis']) {
  const method = `set${pascal(name)}`;
  setters.set(name, (node, value) => node[method](value));
}
for (const [name, choices] of Object.entries<any>({
  alignContent: enums.Align,
  alignItems: enums.Align,
  alignSelf: enums.Align,
  display: enums.Display,
  flexDirection: enums.FlexDirection,
  flexWrap: { ...enums.Wrap, Nowrap: enums.Wrap.NoWrap },
  justifyContent: enums.Justify,
  overflow: enums.Overflow,
  position: enums.PositionType,
})) {
  const method = name === 'position' ? 'setPositionType' : `set${pascal(name)}`;
  setters.set(name, (node, value) => node[method](choices[pascal(value)]));
}
for (const side of ['', 'Top', 'Right', 'Bottom', 'Left', 'Start', 'End', 'Horizontal', 'Vertical']) {
  const edge = enums.Edge[side || 'All'];
  setters.set(`margin${side}`, (node, value) => node.setMargin(edge, value));
  setters.set(`padding${side}`, (node, value) => node.setPadding(edge, value));
  setters.set(`border${side}Width`, (node, value) => node.setBorder(edge, value));
  setters.set(side.toLowerCase() || 'inset', (node, value) => node.setPosition(edge, value));
}
for (const [name, gutter] of Object.entries({ gap: 'All', rowGap: 'Row', columnGap: 'Column' }))
  setters.set(name, (node, value) => node.setGap(enums.Gutter[gutter], value));

/** What the native views, and React Native's components that Jest replaces, add to a style. */
const ownStyles: Record<string, (props: any) => object> = {
  RCTScrollView: ({ horizontal }) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: horizontal ? 'row' : 'column',
    overflow: 'scroll',
  }),
  ActivityIndicator: ({ size }) => ({ width: size === 'large' ? 36 : 20, aspectRatio: 1 }),
  RCTSwitch: () => ({ width: 63, height: 28 }),
  AndroidSwitch: () => ({ width: 48, height: 28 }),
  RNDateTimePicker: () => ({ minWidth: 280, height: 216 }),
};

function childrenOf({ type, props, children }: any): any[] {
  if (type === 'Text' || type === 'RNSVGSvgView') return [];
  if (type !== 'RCTScrollView') return (children ?? []).filter((child: any) => child.type);
  const content = children.at(-1);
  const style = [props.horizontal && { flexDirection: 'row' }, props.contentContainerStyle];
  return [{ ...content, props: { ...content.props, style } }];
}

/** Yoga's node for a view. It is kept while its style and words stay, so that Yoga redoes only what changed. */
interface Shadow {
  own: any;
  look: string;
  parent?: Shadow;
  children: Shadow[];
  measure?: ReturnType<typeof measurerOf>;
}

const shadows = new Map<string, Shadow>();
const allocated: any[] = [];

export function freeShadows() {
  shadows.clear();
  allocated.splice(0).forEach((own) => own.free());
}

export const textOf = (node: any): string => (node.type ? (node.children ?? []).map(textOf).join('') : node);

function shadowOf(key: string, node: any, style: any): Shadow {
  const { type, props } = node;
  const hasText = type === 'Text' || type === 'TextInput';
  const values: [string, unknown][] = [];
  // Under Jest, Reanimated leaves a finished animation in its value's place.
  for (const name in style)
    if (setters.has(name) && (style[name] ?? null) !== null)
      values.push([name, style[name].current ?? style[name]]);
  const words = hasText && [textOf(node), props.value, props.placeholder, props.numberOfLines];
  const font = hasText && [style.fontFamily, style.fontSize, style.lineHeight, mockDisplay.current.fontScale];
  const look = `${values} ${words} ${font}`;
  if (shadows.get(key)?.look === look) return shadows.get(key)!;

  const own = yoga.Node.create(config);
  allocated.push(own);
  for (const [name, value] of values) setters.get(name)!(own, value);
  const measure = hasText ? measurerOf(node) : undefined;
  if (measure)
    own.setMeasureFunc((width: number, widthMode: number, height: number, heightMode: number) => {
      const needed = measure(widthMode ? width : Infinity);
      return { width: needed.width, height: heightMode ? Math.min(height, needed.height) : needed.height };
    });
  return shadows.set(key, { own, look, measure, children: [] }).get(key)!;
}

/** Brings Yoga's tree up to date with a view. `read` gives its box once that tree is calculated. */
function update(
  node: any,
  place: string,
): { shadow: Shadow; read(left: number, top: number): Box } | undefined {
  const animated = node.props.jestAnimatedStyle?.value;
  const style = flatten<any>([ownStyles[node.type]?.(node.props), node.props.style, animated]);
  if (node.type === 'Modal' || style.display === 'none') return undefined;

  const key = String(node.props.viewTag ?? place);
  const shadow = shadowOf(key, node, style);
  const { own, measure, children: before } = shadow;
  const inside = childrenOf(node).flatMap((child, index) => update(child, `${key}.${index}`) ?? []);
  shadow.children = inside.map((child) => child.shadow);
  const isInPlace = (child: Shadow, index: number) => child === before[index] && child.parent === shadow;
  if (before.length !== inside.length || !shadow.children.every(isInPlace)) {
    before.forEach((child) => own.removeChild(child.own));
    shadow.children.forEach((child, index) => {
      child.parent?.own.removeChild(child.own);
      child.parent = shadow;
      own.insertChild(child.own, index);
    });
  }

  function read(parentLeft: number, parentTop: number) {
    const { left: x, top: y, width, height } = own.getComputedLayout();
    // Reanimated places a sheet. Other transforms are transitions, which Jest never plays to their end.
    const shift = animated?.transform?.find((step: object) => 'translateY' in step)?.translateY ?? 0;
    const [left, top] = [parentLeft + x, parentTop + y + shift];
    const children = inside.map((child) => child.read(left, top));
    return { node, style, layout: { x, y, width, height }, left, top, measure, children };
  }
  return { shadow, read };
}

function modalsIn(node: any, found: any[]): any[] {
  if (node.type === 'Modal') found.push(node);
  node.children?.forEach((child: unknown) => modalsIn(child, found));
  return found;
}

/** The app and each modal in a render tree, with the topmost last. */
export function layersOf(tree: any): any[] {
  const app = { children: [tree ?? []].flat() };
  return modalsIn(app, [app]);
}

/** Each layer fills the window. */
export function boxOf({ children }: any, level: number): Box {
  const { width, height } = mockDisplay.current;
  const { shadow, read } = update(
    { type: 'Window', props: { style: { width, height } }, children },
    `layer${level}`,
  )!;
  shadow.own.calculateLayout(width, height);
  return read(0, 0);
}
