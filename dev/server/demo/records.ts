// The demo's people and plans. Days count from today, and hours are on the local clock.

export const friends = ['Mo', 'Ana', 'Kai', 'Jo', 'Sam', 'Priya', 'Rui', 'Tess', 'Lena', 'Noor'] as const;
export type Friend = (typeof friends)[number];

/** The first member owns the group. */
export const demoGroups = {
  lake: { name: 'Lake crew', colour: '#0B7285', members: ['Mo', 'Ana', 'Jo', 'Kai', 'Sam', 'Priya'] },
  flat: { name: 'Flat 4B', colour: '#7B3FB5', members: ['Rui', 'Mo', 'Tess'] },
  choir: { name: 'Choir friends', colour: '#C2255C', members: ['Lena', 'Mo', 'Noor', 'Ana'] },
} satisfies Record<string, { name: string; colour: string; members: [Friend, ...Friend[]] }>;
export type DemoGroup = keyof typeof demoGroups;

export interface DemoPoll {
  circle: DemoGroup;
  by: Friend;
  title: string;
  madeOn: number;
  closesOn?: number;
  note?: string;
  /** Without an hour, the length is in days rather than hours. */
  options: [day: number, hour: number | null, length: number, place: string][];
  /** A letter for each option: yes, maybe or no. */
  votes: Partial<Record<Friend, string>>;
  chat?: [Friend, text: string, repliesToLast?: boolean][];
  /** A confirmed poll settles on its first option. */
  outcome?: 'confirm' | 'cancel';
  /** What the owner changes once it is confirmed. */
  newPlace?: string;
  droppedOut?: Friend;
  weekly?: true;
}

export const demoPolls: DemoPoll[] = [
  {
    circle: 'lake',
    by: 'Kai',
    title: 'Cabin weekend',
    madeOn: -40,
    outcome: 'confirm',
    options: [
      [-20, null, 3, 'The Birch Hollow cabin'],
      [-13, null, 3, 'The Birch Hollow cabin'],
    ],
    votes: { Mo: 'yn', Ana: 'ym', Jo: 'yn', Kai: 'yy', Sam: 'yn' },
    chat: [
      ['Kai', 'Fair warning: there is no signal up there'],
      ['Jo', 'That is the best thing about it'],
    ],
  },
  {
    circle: 'choir',
    by: 'Lena',
    title: 'Singing on the roof',
    madeOn: -36,
    outcome: 'confirm',
    options: [[-26, 17, 2, "Noor's building"]],
    votes: { Mo: 'y', Ana: 'y', Lena: 'y', Noor: 'y' },
  },
  {
    circle: 'lake',
    by: 'Sam',
    title: 'Ice skating',
    madeOn: -18,
    outcome: 'cancel',
    options: [[-10, 15, 2, 'Market square rink']],
    votes: { Sam: 'y', Mo: 'm', Ana: 'n' },
    chat: [['Sam', 'The rink is closed for repairs. Another time!']],
  },
  {
    circle: 'lake',
    by: 'Ana',
    title: 'Sunrise hike',
    madeOn: -14,
    outcome: 'confirm',
    options: [
      [-6, 5, 5, 'Ridge car park'],
      [-5, 5, 5, 'Ridge car park'],
    ],
    votes: { Mo: 'yy', Ana: 'ym', Jo: 'yn', Kai: 'mn', Sam: 'yy', Priya: 'yn' },
    chat: [
      ['Kai', 'Five in the MORNING?'],
      ['Ana', 'I will bring the big flask'],
      ['Mo', 'And I have head torches for everyone'],
    ],
  },
  {
    circle: 'lake',
    by: 'Ana',
    title: 'Three days by the sea',
    madeOn: -9,
    outcome: 'confirm',
    note: 'Sheets are there. Bring boots and one game.\nTrains: https://example.com/coast-line',
    options: [
      [28, null, 3, 'Harbour hostel'],
      [35, null, 3, 'Harbour hostel'],
    ],
    votes: { Mo: 'ym', Ana: 'yy', Jo: 'yn', Kai: 'yy', Sam: 'yn', Priya: 'mn' },
    chat: [
      ['Kai', 'Two seats free from the station'],
      ['Mo', 'One for me, please', true],
    ],
    newPlace: 'Gull Cottage',
    droppedOut: 'Sam',
  },
  {
    circle: 'choir',
    by: 'Lena',
    title: 'Quiz night',
    madeOn: -6,
    outcome: 'confirm',
    note: 'The first round starts on the hour.',
    options: [[5, 20, 2, 'The Bell']],
    votes: { Mo: 'y', Ana: 'm', Lena: 'y', Noor: 'y' },
    weekly: true,
  },
  {
    circle: 'flat',
    by: 'Rui',
    title: 'Dumpling night',
    madeOn: -5,
    outcome: 'confirm',
    options: [
      [15, 19, 3, 'Our kitchen'],
      [16, 19, 3, 'Our kitchen'],
    ],
    votes: { Mo: 'ym', Rui: 'yy', Tess: 'yn' },
  },
  {
    circle: 'lake',
    by: 'Mo',
    title: 'Walk round the lake',
    madeOn: -4,
    outcome: 'confirm',
    options: [
      [9, 11, 3, 'North pier'],
      [10, 11, 3, 'North pier'],
    ],
    votes: { Mo: 'yy', Ana: 'yn', Jo: 'ym', Kai: 'yy', Sam: 'yn', Priya: 'mn' },
  },
  {
    circle: 'choir',
    by: 'Noor',
    title: 'Spring tour',
    madeOn: -3,
    note: 'Two concerts and a free Sunday. The hall: https://example.com/hall',
    options: [
      [19, null, 4, 'St Anne’s hall'],
      [49, null, 4, 'St Anne’s hall'],
    ],
    votes: { Mo: 'ny', Lena: 'yy', Noor: 'my' },
  },
  {
    circle: 'flat',
    by: 'Tess',
    title: 'Cinema',
    madeOn: -2,
    options: [
      [9, 15.5, 1.5, 'The Odyssey'],
      [13, 20, 2, 'The Odyssey'],
    ],
    votes: { Tess: 'yy', Mo: 'yn' },
  },
  {
    circle: 'lake',
    by: 'Kai',
    title: 'Board game night',
    madeOn: -1,
    closesOn: 1,
    options: [
      [8, 19, 3, "Kai's place"],
      [9, 19, 3, 'The corner café'],
    ],
    votes: { Kai: 'yn', Ana: 'yy', Jo: 'ym', Sam: 'my', Priya: 'yn' },
    chat: [
      ['Priya', 'Is anyone bringing the train game?'],
      ['Kai', 'I can host if someone brings chairs'],
      ['Ana', 'Two folding ones here'],
      ['Sam', 'The café has the big table, just saying'],
    ],
  },
];

export interface DemoEvent {
  title: string;
  day: number;
  /** Left out of an all-day event, whose `length` is in days rather than hours. */
  hour?: number;
  length: number;
  place?: string;
  weekly?: true;
  deleted?: true;
}

/** The first friend's own calendar. The dinner clashes with a board game option. */
export const demoEvents: DemoEvent[] = [
  { title: 'Swim', day: -30, hour: 7, length: 1, place: 'Town baths', weekly: true },
  { title: 'Lunch with Dad', day: 0, hour: 12.5, length: 1, place: 'The noodle bar' },
  { title: 'Dentist', day: 1, hour: 9.5, length: 0.75 },
  { title: "Gran's birthday", day: 4, length: 1 },
  { title: 'Call the bank', day: 9, hour: 13, length: 1.5 },
  { title: 'Dinner with family', day: 9, hour: 18, length: 2 },
  { title: 'Work trip', day: 19, length: 3, place: 'Rotterdam' },
  { title: 'Haircut', day: 3, hour: 16, length: 0.5, place: 'High Street', deleted: true },
  { title: 'Evening run', day: 2, hour: 18.5, length: 1, weekly: true, deleted: true },
];
