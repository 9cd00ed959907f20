import type { PhotoAttrs, TextBlock } from '@porchlight/common/contracts/postBody';
import { withFlag } from '@porchlight/common/rules/blockFlags';
import type { blogLooks } from '@porchlight/common/themes/builtIn';
import type { Shot } from './pictures';
import type { DemoGroup, Friend } from './records';

export interface DemoPhoto extends Partial<PhotoAttrs> {
  shot: Shot;
  size: PhotoAttrs['size'];
  comments?: [Friend, string][];
}

export type DemoBlock = TextBlock | DemoPhoto;

export interface DemoPost {
  circle: DemoGroup;
  by: Friend;
  title: string;
  day: number;
  theme: keyof typeof blogLooks;
  /** The title of the poll that it links to. */
  about?: string;
  blocks: DemoBlock[];
  parts?: { by: Friend; blocks: DemoBlock[] }[];
  /** Comments on the whole post. */
  thread?: [Friend, string][];
  hearts: Friend[];
}

/** Text between stars is bold. */
const text = (line: string): TextBlock => ({
  type: 'paragraph',
  content: line.split('*').map((run, index) => ({
    type: 'text',
    text: run,
    ...(index % 2 === 1 && { marks: [{ type: 'bold' }] }),
  })),
});
const heading = (line: string): TextBlock => ({
  type: 'heading',
  attrs: { level: 2 },
  content: [{ type: 'text', text: line }],
});
const quote = (line: string): TextBlock => ({ type: 'blockquote', content: [text(line)] });
const pullQuote = (line: string): TextBlock => withFlag(quote(line), true);
const centred = (line: string): TextBlock => withFlag(text(line), true);
const divider: TextBlock = { type: 'horizontalRule' };
const list = (...lines: string[]): TextBlock => ({
  type: 'bulletList',
  content: lines.map((line) => ({ type: 'listItem', content: [text(line)] })),
});

export const demoPosts: DemoPost[] = [
  {
    circle: 'lake',
    by: 'Sam',
    title: 'The day we borrowed a boat',
    day: -365,
    theme: 'lagoon',
    hearts: ['Mo', 'Ana', 'Jo'],
    blocks: [
      text('Nobody knew how to sail. Everybody said they did.'),
      {
        shot: 'lake gold',
        size: 'full',
        caption: 'Briefly going the right way',
        comments: [['Kai', 'I maintain that was a manoeuvre']],
      },
      divider,
      centred('We made it back to the north pier by dusk, and that is how this group got its name.'),
    ],
    thread: [['Ana', 'My shoes have still not dried']],
  },
  {
    circle: 'lake',
    by: 'Priya',
    title: 'Balloons over the valley',
    day: -96,
    theme: 'scrapbook',
    hearts: ['Mo', 'Sam'],
    blocks: [
      text('We came for the food stalls and stayed until the last one was a dot.'),
      { shot: 'balloons rose', size: 'full', cornerRadius: 0, caption: 'the first three up' },
      pullQuote('It turns out that nobody steers them.'),
    ],
    parts: [
      {
        by: 'Kai',
        blocks: [
          text('For the record, I did not lose the ticket. It was in my shoe.'),
          {
            shot: 'balloons noon',
            size: 'small',
            row: 0,
            shape: 'square',
            cornerRadius: 0,
            caption: 'lift-off',
          },
          {
            shot: 'camp night',
            size: 'small',
            row: 0,
            shape: 'square',
            cornerRadius: 0,
            caption: 'last light',
            comments: [['Mo', 'This one goes on the fridge']],
          },
        ],
      },
    ],
    thread: [['Jo', 'Next time I am coming, whatever it takes']],
  },
  {
    circle: 'lake',
    by: 'Jo',
    title: 'A slow Sunday in town',
    day: -58,
    theme: 'gallery',
    hearts: ['Ana'],
    blocks: [
      text('One museum, three cafés, and no plan at all.'),
      pullQuote('It is just around the next corner.'),
      text('It was not. But the wrong way had the better view.'),
      { shot: 'city dawn', size: 'small', row: 0, caption: 'The old town' },
      { shot: 'supper rose', size: 'small', row: 0, caption: 'The third café' },
    ],
  },
  {
    circle: 'flat',
    by: 'Tess',
    title: 'Sixty-four dumplings',
    day: -33,
    theme: 'meadow',
    hearts: ['Mo', 'Rui'],
    blocks: [
      text("Rui's grandmother talked us through it on speaker. She was *not impressed* by our pleats."),
      {
        shot: 'supper mint',
        size: 'full',
        caption: 'The seven presentable ones',
        comments: [['Mo', 'Mine are the ones you cannot see']],
      },
      heading('For next time'),
      list('Less filling than you think', 'Salt the cabbage first', 'Buy more vinegar'),
    ],
  },
  {
    circle: 'choir',
    by: 'Noor',
    title: 'Four voices and a skyline',
    day: -25,
    theme: 'velvet',
    about: 'Singing on the roof',
    hearts: ['Lena', 'Ana'],
    blocks: [
      text('One window opened, then another. By the last verse we had an audience of eleven.'),
      divider,
      { shot: 'city rose', size: 'small', row: 0, shape: 'arch', caption: 'The first verse' },
      { shot: 'city night', size: 'small', row: 0, shape: 'arch', caption: 'The encore' },
    ],
  },
  {
    circle: 'lake',
    by: 'Mo',
    title: 'The cabin with no signal',
    day: -17,
    theme: 'midnight',
    about: 'Cabin weekend',
    hearts: ['Ana', 'Jo', 'Kai', 'Sam'],
    blocks: [
      text('Two days, one stove, far too many card games.'),
      {
        shot: 'cabin night',
        size: 'full',
        caption: 'We left the light on for Sam',
        comments: [
          ['Sam', 'And I still walked past it twice'],
          ['Jo', 'This belongs on a wall'],
          ['Jo', 'Same time next year?'],
        ],
      },
      quote('It is not cheating if everyone can see you doing it.'),
      { shot: 'forest frost', size: 'small', comments: [['Jo', 'So quiet up there']] },
      { shot: 'lake night', size: 'small' },
      divider,
      centred('Same stove, same cards, next winter.'),
    ],
  },
  {
    circle: 'lake',
    by: 'Ana',
    title: 'First light on the ridge',
    day: -2,
    theme: 'sunrise',
    about: 'Sunrise hike',
    hearts: ['Jo', 'Kai', 'Priya'],
    blocks: [
      text("We said five o'clock and, for once, everyone meant it."),
      {
        shot: 'ridge dawn',
        size: 'medium',
        row: 0,
        shape: 'square',
        caption: 'Ten minutes before the top',
        comments: [
          ['Jo', 'Worth every step'],
          ['Kai', 'Fine. You were right about the alarm.'],
          ['Priya', 'That colour was real!'],
        ],
      },
      {
        shot: 'forest mint',
        size: 'small',
        row: 0,
        shape: 'square',
        comments: [['Sam', 'Where we lost the path']],
      },
      { shot: 'ridge gold', size: 'small', row: 0, shape: 'square' },
      text('The flask was *still warm* at the ridge.'),
      pullQuote('Nobody said a word for a whole minute. A record.'),
      {
        shot: 'lake rose',
        size: 'full',
        shape: 'wide',
        edgeToEdge: true,
        cornerRadius: 0,
        caption: 'The long way home',
      },
      divider,
      heading('What we learned'),
      list('Two pairs of socks', 'Kai can talk before coffee', 'The café opens at nine, not eight'),
    ],
    parts: [
      {
        by: 'Kai',
        blocks: [
          text('I was not last. I was *taking pictures*.'),
          { shot: 'forest night', size: 'small', row: 0, shape: 'arch', caption: 'Five' },
          { shot: 'ridge rose', size: 'small', row: 0, shape: 'arch', caption: 'Seven' },
          { shot: 'lake noon', size: 'small', row: 0, shape: 'arch', caption: 'Ten' },
          { shot: 'supper gold', size: 'small', row: 1, shape: 'circle', caption: 'The reason I came' },
        ],
      },
    ],
    thread: [
      ['Jo', 'I have read this three times now'],
      ['Ana', 'Same hour next month?'],
    ],
  },
];

export const flashRolls: { by: Friend; hoursAgo: number; shots: Shot[] }[] = [
  {
    by: 'Jo',
    hoursAgo: 19,
    shots: ['ridge dawn', 'forest mint', 'lake gold', 'ridge rose', 'balloons noon', 'camp night'],
  },
  { by: 'Mo', hoursAgo: 3, shots: ['lake frost', 'city dawn'] },
];
