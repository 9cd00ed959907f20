import { readFile } from '@porchlight/backend/services/ics/readFile';
import { occurrencesIn, windowOf } from '@porchlight/backend/services/repeats/occurrences';
import { repeatOf } from '@porchlight/backend/services/repeats/ruleText';
import { describe, expect, test } from 'vitest';
import { BERLIN, calendarFile, vevent } from '../support/calendar';

const read = (file: string | Buffer) =>
  readFile({ file: Buffer.from(file), zone: BERLIN, untitled: 'Untitled' });
const contentOf = (...lines: string[]) => read(calendarFile(vevent(...lines))).events[0].content;

/** What a file gives in March and April 2027, in UTC. */
function spring(...parts: string[]) {
  const window = windowOf(Date.parse('2027-03-01'), Date.parse('2027-05-01'), BERLIN);
  return read(calendarFile(...parts))
    .events.flatMap(({ content }) => occurrencesIn(content, window))
    .map(({ timing: { start, end, allDay }, changes }) =>
      [
        ...[start, end].map((time) => new Date(time).toISOString().slice(5, allDay ? 10 : 16)),
        changes?.title ?? '',
      ]
        .join(' ')
        .trim(),
    )
    .sort();
}

const zone = (name: string, winter: string, summer: string, begins: string, ends: string) =>
  `BEGIN:VTIMEZONE / TZID:${name}
BEGIN:STANDARD / DTSTART:16010101T030000 / TZOFFSETFROM:${summer} / TZOFFSETTO:${winter} / RRULE:FREQ=YEARLY;${ends} / END:STANDARD
BEGIN:DAYLIGHT / DTSTART:16010101T020000 / TZOFFSETFROM:${winter} / TZOFFSETTO:${summer} / RRULE:FREQ=YEARLY;${begins} / END:DAYLIGHT
END:VTIMEZONE`;

describe('times', () => {
  test.each([
    ['a floating time', 'DTSTART:20270310T090000 / DTEND:20270310T100000', '03-10T08:00 03-10T09:00'],
    [
      'a zoned start with an end in UTC',
      'DTSTART;TZID=Asia/Seoul:20270310T180000 / DTEND:20270310T100000Z',
      '03-10T09:00 03-10T10:00',
    ],
    [
      'a Windows zone',
      'DTSTART;TZID="Pacific Standard Time":20270320T090000 / DURATION:PT45M',
      '03-20T16:00 03-20T16:45',
    ],
    [
      'a zone behind a path',
      'DTSTART;TZID=/example.org/2007_1/Europe/Lisbon:20270310T090000',
      '03-10T09:00 03-10T09:00',
    ],
    [
      'a day-long duration over a clock change',
      'DTSTART;TZID=Europe/Berlin:20270327T120000 / DURATION:P1D',
      '03-27T11:00 03-28T10:00',
    ],
    [
      'both an end and a duration',
      'DTSTART;VALUE=DATE:20270310 / DTEND;VALUE=DATE:20270312 / DURATION:PT0S',
      '03-10 03-12',
    ],
    ['a date with no end', 'DTSTART;VALUE=DATE:20270310', '03-10 03-11'],
    ['a date that ends on itself', 'DTSTART;VALUE=DATE:20270310 / DTEND;VALUE=DATE:20270310', '03-10 03-11'],
    ['a date that does not say so', 'DTSTART:20270310 / DTEND:20270311', '03-10 03-11'],
    [
      'dates with a zone, around the window',
      'DTSTART;TZID=Asia/Seoul;VALUE=DATE:20270201 / DTEND;TZID=Asia/Seoul;VALUE=DATE:20270601',
      '02-01 06-01',
    ],
    [
      "Outlook's midnight to midnight",
      'DTSTART;TZID=Asia/Seoul:20270310T000000 / DTEND;TZID=Asia/Seoul:20270311T000000 / X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      '03-10 03-11',
    ],
    ['a lunar birthday', 'DTSTART;VALUE=DATE:20260319 / RRULE:RSCALE=CHINESE;FREQ=YEARLY', '03-08 03-09'],
    [
      'a leap day that moves forward',
      'DTSTART:20240229 / RRULE:RSCALE=GREGORIAN;FREQ=YEARLY;SKIP=FORWARD',
      '03-01 03-02',
    ],
    [
      'a 31st that moves back',
      'DTSTART:20270131 / RRULE:RSCALE=GREGORIAN;FREQ=MONTHLY;INTERVAL=3;SKIP=BACKWARD',
      '04-30 05-01',
    ],
    ['a birthday of unknown year', 'DTSTART;VALUE=DATE:16040310 / RRULE:FREQ=YEARLY', '03-10 03-11'],
    [
      "Google's birthday, which names no month",
      'DTSTART;VALUE=DATE:20190310 / RRULE:FREQ=YEARLY;BYMONTHDAY=10',
      '03-10 03-11',
    ],
    [
      'times with their own offsets',
      'DTSTART:20270310T090000-0800 / DTEND:2027-03-11T09:00:00+05:30',
      '03-10T17:00 03-11T03:30',
    ],
    ...['GMT+02', 'UTC+2', 'GMT+0200', 'GMT+02:00', '"(UTC+02:00)"', '(UTC+01:00) Amsterdam, Berlin'].map(
      (name) => [`the zone ${name}`, `DTSTART;TZID=${name}:20270410T090000`, '04-10T07:00 04-10T07:00'],
    ),
    [
      "an American zone by Outlook's label",
      'DTSTART;TZID="(GMT-05:00) Eastern Time (US & Canada)":20270410T090000',
      '04-10T13:00 04-10T13:00',
    ],
    ['an offset that no zone keeps', 'DTSTART;TZID=GMT-03:30:20270410T090000', '04-10T12:30 04-10T12:30'],
    [
      'a repeat at an offset, on its own weekday and up to its last time',
      'DTSTART:20270222T220000-0500 / RRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270301T220000-0500',
      '03-02T03:00 03-02T03:00',
    ],
    [
      'a repeat that ends at an eastern offset',
      'DTSTART:20270223T010000+0900 / RRULE:FREQ=WEEKLY;UNTIL=20270302T010000+0900',
      '03-01T16:00 03-01T16:00',
    ],
  ])('%s', (_, lines, expected) => {
    expect(spring(vevent(lines))).toEqual([expected]);
  });

  test('a zone known only by its rules changes its clocks, and UNTIL includes its own time', () => {
    expect(
      spring(
        zone('Office time', '-0600', '-0500', 'BYMONTH=3;BYDAY=2SU', 'BYMONTH=11;BYDAY=1SU'),
        vevent(
          'DTSTART;TZID=Office time:20270309T090000 / DURATION:PT1H / RRULE:FREQ=WEEKLY;UNTIL=20270316T140000Z',
        ),
      ),
    ).toEqual(['03-09T15:00 03-09T16:00', '03-16T14:00 03-16T15:00']);
  });

  test('a single event in a zone like no other goes by the offsets in the file', () => {
    const ship = zone('Ship', '+0115', '+0215', 'BYMONTH=2;BYDAY=1SU', 'BYMONTH=7;BYDAY=1SU');
    expect(
      spring(ship, vevent('DTSTART;TZID=Ship:20270309T090000 / DTEND;TZID=Ship:20270309T100000')),
    ).toEqual(['03-09T06:45 03-09T07:45']);
  });
});

test.each([
  ['no-break spaces', (file: string) => file.replaceAll(' ', '\u00A0')],
  ['spaces at the ends of lines', (file: string) => file.replaceAll('\r\n', '  \r\n')],
  ["a terminal's colour codes", (file: string) => file.replace(/SUMMARY.*/, '\x1B[31m$&\x1B[0m')],
])('a copied file reads the same with %s', (_, spoil) => {
  const file = calendarFile(
    vevent(
      'UID:a / SUMMARY:Choir / DTSTART;TZID=Pacific Standard Time:20270320T090000 / RRULE:FREQ=WEEKLY;COUNT=3',
      'EXDATE:20270327T160000Z',
    ),
  ).replace(/;COUNT|0327T/g, '\r\n $&');
  const { events } = read(file);
  expect(events).toMatchObject([{ content: { title: 'Choir', recurrence: { count: 3 }, exceptions: [{}] } }]);
  expect(read(spoil(file)).events).toEqual(events);
});

describe('series', () => {
  const mondays = (...more: string[]) =>
    vevent(
      'UID:a / SUMMARY:Choir / DTSTART;TZID=Europe/Berlin:20270315T003000 / DURATION:PT15M / RRULE:FREQ=WEEKLY;COUNT=3',
      ...more,
    );
  const [first, second, third] = [
    '03-14T23:30 03-14T23:45',
    '03-21T23:30 03-21T23:45',
    '03-28T22:30 03-28T22:45',
  ];
  const override = (lines: string) =>
    vevent('UID:a / RECURRENCE-ID;TZID=Europe/Berlin:20270322T003000', lines);

  test.each([
    ['keeps its hour without a VTIMEZONE', [mondays()], [first, second, third]],
    [
      'loses dates excluded in UTC, on the day before',
      [mondays('EXDATE:20270314T233000Z,20270328T223000Z')],
      [second],
    ],
    ['loses a day excluded by its date alone', [mondays('EXDATE;VALUE=DATE:20270322')], [first, third]],
    [
      'gains dates after its end',
      [mondays('RDATE:20270410T080000Z / RDATE;VALUE=PERIOD:20270411T080000Z/PT2H')],
      [first, second, third, '04-10T08:00 04-10T08:15', '04-11T08:00 04-11T10:00'],
    ],
    ['loses a cancelled occurrence', [mondays(), override('STATUS:CANCELLED')], [first, third]],
    [
      'takes an override that comes first',
      [override('SUMMARY:Concert / DTSTART:20270323T180000Z / DURATION:PT3H'), mondays()],
      [first, '03-23T18:00 03-23T21:00 Concert', third],
    ],
    [
      'lets one occurrence last all day',
      [mondays(), override('DTSTART;VALUE=DATE:20270322')],
      [first, '03-22 03-23', third],
    ],
    ['may be missing around its override', [override('DTSTART;VALUE=DATE:20270322')], ['03-22 03-23']],
    [
      'gives way to its later revision',
      [vevent('UID:a / SEQUENCE:2 / DTSTART:20270401'), mondays()],
      ['04-01 04-02'],
    ],
    [
      'may share its UID with another event',
      [mondays(), vevent('UID:a / SUMMARY:Fair / DTSTART:20270401')],
      [first, second, third, '04-01 04-02'],
    ],
  ])('%s', (_, parts, expected) => {
    expect(spring(...parts)).toEqual(expected);
  });

  test.each([';VALUE=DATE:20270309', ';TZID=Tokyo Standard Time:20270309T000000', ':20270308T150000Z'])(
    'an all-day occurrence named by %s moves',
    (name) => {
      expect(
        spring(
          vevent('UID:a / DTSTART;VALUE=DATE:20270302 / RRULE:FREQ=WEEKLY;UNTIL=20270315T150000Z'),
          vevent(`UID:a / RECURRENCE-ID${name} / DTSTART;VALUE=DATE:20270311`),
        ),
      ).toEqual(['03-02 03-03', '03-11 03-12', '03-16 03-17']);
    },
  );

  test.each([
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', { frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] }],
    ['freq=monthly;byday=TU;bysetpos=+2;count=04;', { frequency: 'monthly', monthlyBy: 'weekday', count: 4 }],
    ['FREQ=YEARLY;UNTIL=20300309', { frequency: 'yearly', monthlyBy: 'date', until: '2030-03-09' }],
  ])('the editor can show %s', (rule, repeat) => {
    expect(
      repeatOf(contentOf(`DTSTART:20270309T090000 / RRULE:${rule}`).recurrence!, '2027-03-09'),
    ).toMatchObject(repeat);
  });
});

test.each([
  ['notAnEvent', 'BEGIN:VTODO / SUMMARY:Odd / DTSTART:20270310 / END:VTODO'],
  ['badDates', vevent('SUMMARY:Odd')],
  ['badDates', vevent('SUMMARY:Odd / DTSTART:20270230')],
  ['badDates', vevent('SUMMARY:Odd / DTSTART:99990101')],
  ['badDates', vevent('SUMMARY:Odd / DTSTART:20270310T090000Z / DTEND:20270310T080000Z')],
  ['badDates', vevent('SUMMARY:Odd / DTSTART:20270310T090000 / DURATION:P99999999999W')],
  ['unknownZone', vevent('SUMMARY:Odd / DTSTART;TZID=Moon/Base:20270310T090000')],
  ...['FREQ=SECONDLY', 'FREQ=MINUTELY;INTERVAL=5', 'FREQ=HOURLY;BYMINUTE=0,30'].map((rule) => [
    'tooFrequent',
    vevent(`SUMMARY:Odd / DTSTART:20270310T090000 / RRULE:${rule}`),
  ]),
  ...[
    'FREQ=SOMETIMES',
    'FREQ=MONTHLY;BYWEEKNO=10',
    'RSCALE=CHINESE;FREQ=DAILY',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=WEEKLY;BYDAY=XX',
    'RSCALE=MARTIAN;FREQ=YEARLY',
  ].map((rule) => ['badRepeat', vevent(`SUMMARY:Odd / DTSTART:20270310T090000 / RRULE:${rule}`)]),
])('skipped as %s, with the rest kept: %j', (reason, part) => {
  const { events, report } = read(calendarFile(part, vevent('SUMMARY:Fine / DTSTART:20270311')));
  expect(report.reasons).toEqual([{ reason, count: 1, titles: ['Odd'] }]);
  expect(events).toMatchObject([{ content: { title: 'Fine' } }]);
});

test.each([
  vevent('SUMMARY:Off / DTSTART:20270310 / STATUS:CANCELLED'),
  vevent('SUMMARY:Off / DTSTART:20270310 / RRULE:FREQ=DAILY;UNTIL=20270309'),
  `METHOD:CANCEL / ${vevent('SUMMARY:Off / DTSTART:20270310')}`,
])('read as a cancellation: %j', (part) => {
  expect(read(calendarFile(part)).events).toMatchObject([
    { title: 'Off', content: undefined, version: { isCancelled: true } },
  ]);
});

describe('text', () => {
  test('details come through odd parameters, stray lines and several alarms', () => {
    expect(
      contentOf(
        'DTSTART:20270310T090000Z / SUMMARY;LANGUAGE=ko:바다\\, 海 \\; море / TRANSP:TRANSPARENT',
        'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE="Pier: north;geo:1,2 / LOCATION:North pier\\nGate 2',
        'DESCRIPTION:Bring\\ntowels / and a flask',
        'BEGIN:VALARM / ACTION:NONE / TRIGGER:-PT1M / END:VALARM',
        'BEGIN:VALARM / ACTION:DISPLAY / DESCRIPTION:Ring / TRIGGER:-P0DT1H30M0S / END:VALARM',
      ),
    ).toMatchObject({
      title: '바다, 海 ; море',
      place: 'North pier Gate 2',
      note: 'Bring\ntowels\nand a flask',
      busy: false,
      reminderMin: 90,
    });
  });

  test.each([
    [
      String.raw`<b>Pack</b><br><ul><li>hat &amp\; boots</li></ul><a href="https://example.com/?a=1&amp\;b=2">Route</a>\nAsk <jo@example.com>`,
      'Pack\n\n• hat & boots\nRoute (https://example.com/?a=1&b=2)\nAsk <jo@example.com>',
    ],
    [String.raw`Jo&#8217\;s <3 https://example.com/?a=1&copy=2`, 'Jo’s <3 https://example.com/?a=1&copy=2'],
    ['Use <b> if a < b  & see <https://example.com>', 'Use <b> if a < b  & see <https://example.com>'],
  ])('the note %s is readable', (written, note) => {
    expect(contentOf(`DTSTART:20270310 / DESCRIPTION:${written}`).note).toBe(note);
    expect(contentOf(`DTSTART:20270310 / X-ALT-DESC;FMTTYPE=text/html:${written}`).note).toBe(note);
  });

  test('quoted-printable text is decoded in its charset, across its own line breaks', () => {
    expect(
      contentOf(
        'SUMMARY;ENCODING=QUOTED-PRINTABLE:Za=C5=BC=C3= / =B3=C5=82=C4=87 i= /  ja',
        'LOCATION;CHARSET=ISO-8859-1;encoding=quoted-printable:Caf= /  E9 海',
        'DESCRIPTION;ENCODING=QUOTED-PRINTABLE:1+1=3D2=0D=0A= / Time: noon / DTSTART:20270310',
      ),
    ).toMatchObject({ title: 'Zażółć i ja', place: 'Café 海', note: '1+1=2\nTime: noon' });
  });

  test('a missing title gets one, and an endless note is cut and reported', () => {
    const { events, report } = read(
      calendarFile(vevent(`DTSTART:20270310 / DESCRIPTION:\0${'🌊'.repeat(10_001)}`)),
    );
    expect(events[0].content).toMatchObject({ title: 'Untitled', note: `${'🌊'.repeat(9999)}…` });
    expect(report.shortened).toBe(1);
  });

  const clean = calendarFile(
    vevent('UID:a / SUMMARY:Café 바다 / DTSTART;TZID=Europe/Berlin:20270310T090000 / RRULE:FREQ=DAILY'),
  );
  const bytes = Buffer.from(clean);
  const insideCharacter = bytes.indexOf('바') + 1;

  test.each([
    ['a byte order mark', `\uFEFF${clean}`],
    ['UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le').swap16()],
    ['Unix line ends', clean.replaceAll('\r\n', '\n')],
    ['old Mac line ends', clean.replaceAll('\r\n', '\r')],
    ['blank lines and trailing spaces', `\n  ${clean.replaceAll('\r\n', ' \r\n\r\n')}`],
    [
      'spaces after every line, also inside a folded word',
      clean.replace('Caf', 'Ca\r\n f').replaceAll('\r\n', '  \r\n'),
    ],
    ['spaces between names and their folded values', clean.replaceAll(':', ' \r\n :')],
    ['no last line end', clean.trim()],
    ['decomposed letters', clean.normalize('NFD')],
    ['folds with tabs, before each colon', clean.replaceAll(':', '\r\n\t:')],
    [
      'a fold inside a character',
      Buffer.concat([
        bytes.subarray(0, insideCharacter),
        Buffer.from('\r\n '),
        bytes.subarray(insideCharacter),
      ]),
    ],
    ['lower-case names', clean.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['another file before it', `\uFEFF${calendarFile()}\uFEFF${clean}`],
  ])('a file with %s reads like the clean one', (_, file) => {
    expect(read(file)).toEqual(read(clean));
  });

  test.each([
    ['notACalendar', '<html>Please sign in</html>'],
    ['notACalendar', 'BEGIN:VCARD\r\nEND:VCARD'],
    ['notACalendar', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0xff])],
    ['calendarEncoding', Buffer.from(clean, 'latin1')],
    ['calendarCutShort', clean.slice(0, -30)],
    ['calendarTooOld', clean.replace('2.0', '1.0')],
  ])('refused as %s (%#)', (code, file) => {
    expect(() => read(file)).toThrow(code);
  });
});
