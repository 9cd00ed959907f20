// Does the native side's part: tells the app the sizes of its window, views and keyboard.
import { act, screen } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { DeviceEventEmitter, Dimensions, Keyboard, Platform, Text, TextInput, View } from 'react-native';
import { mockDisplay, type Display } from '../native/display';
import { boxOf, layersOf, type Box } from './boxes';

const everyBox = (boxes: Box[], all: Box[] = []): Box[] => {
  for (const box of boxes) {
    all.push(box);
    everyBox(box.children, all);
  }
  return all;
};

let lastTag = 0;
let boxOfTag: Map<number, Box> | undefined;
const forgetBoxes = () => void (boxOfTag = undefined);

/** FlashList measures itself and its rows this way, while React commits. */
function measureLayout(this: any, other: any, report: (...frame: number[]) => void) {
  // After a test, the library forgets the screen some ticks before it unmounts the app, and a reply may land between.
  if (screen.isDetached) return;
  boxOfTag ??= new Map(
    everyBox(layersOf(screen.toJSON()).map(boxOf)).map((box) => [box.node.props.viewTag, box]),
  );
  const [box, origin] = [boxOfTag.get(this.viewTag), boxOfTag.get(other.viewTag)];
  if (box && origin)
    report(box.left - origin.left, box.top - origin.top, box.layout.width, box.layout.height);
}

// Under Jest these three are classes that stand in for native views. A tag ties each to its box.
for (const { prototype } of [View, Text, TextInput] as any[]) {
  const { render } = prototype;
  Object.assign(prototype, {
    render(this: any) {
      return cloneElement(render.call(this), { viewTag: (this.viewTag ??= ++lastTag) });
    },
    componentDidMount: forgetBoxes,
    componentDidUpdate: forgetBoxes,
    measureLayout,
  });
}

const reported = new Map<string, string>();

/** Any other native view goes by the first tag inside it. */
const tagOf = (box?: Box): number | undefined => box && (box.node.props.viewTag ?? tagOf(box.children[0]));

/** The layout events that a view has not heard yet. */
function eventsOf(box: Box) {
  const { layout } = box;
  const { type, props } = box.node;
  const { onLayout, onContentSizeChange } = props;
  const scrolled = type === 'RCTScrollView' ? box.children[0] : undefined;
  if (!(onLayout || onContentSizeChange) || !tagOf(box)) return [];
  function isNews(event: string, { x, y, width, height }: Box['layout']) {
    const key = `${event} ${type} ${tagOf(box)}`;
    const frame = [x, y, width, height].join();
    return reported.get(key) !== frame && reported.set(key, frame);
  }
  const events = [];
  if (onLayout && isNews('layout', layout))
    events.push(() => onLayout({ nativeEvent: { layout }, persist() {} }));
  if (scrolled && onContentSizeChange && isNews('content', scrolled.layout))
    events.push(() => onContentSizeChange(scrolled.layout.width, scrolled.layout.height));
  return events;
}

const MOST_PASSES = 30;

/** Lays the topmost layer out and reports the sizes to the app, until it changes no more. */
export async function layOut(): Promise<Box> {
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const layers = layersOf(screen.toJSON());
    const top = boxOf(layers.at(-1), layers.length - 1);
    const events = everyBox([top]).flatMap(eventsOf);
    if (!events.length) return top;
    await act(async () => events.forEach((send) => send()));
  }
  throw new Error('The layout never comes to rest.');
}

export function setDisplay(display: Display) {
  mockDisplay.current = display;
  forgetBoxes();
  const { width, height, fontScale } = display;
  const size = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: size, screen: size });
}

export function setKeyboard(isShown: boolean) {
  const { width, height, keyboardHeight } = mockDisplay.current;
  const covered = isShown ? keyboardHeight : 0;
  const endCoordinates = { screenX: 0, screenY: height - covered, width, height: covered };
  for (const moment of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
    DeviceEventEmitter.emit(`keyboard${moment}${isShown ? 'Show' : 'Hide'}`, { endCoordinates, duration: 0 });
}

// React Native makes this on first use, and it must hear the first event.
void Keyboard;
