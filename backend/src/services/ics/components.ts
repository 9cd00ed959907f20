import { stripVTControlCharacters } from 'node:util';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { importLimits, type SkipReason } from '@porchlight/common/contracts/calendarFiles';
import ICAL from 'ical.js';
import { decode as decodeQuotedPrintable } from 'libqp';
import { HttpError } from '../../lib/errors';

interface Property {
  value: string;
  parameters: Record<string, string | undefined>;
}

export class Component {
  readonly children: Component[] = [];
  readonly #properties = new Map<string, Property[]>();

  constructor(
    readonly name: string,
    readonly parent?: Component,
  ) {}

  add(name: string, property: Property): void {
    if (!this.#properties.get(name)?.push(property)) this.#properties.set(name, [property]);
  }

  all(name: string): Property[] {
    return this.#properties.get(name) ?? [];
  }

  text(name: string): string {
    return this.all(name)[0]?.value ?? '';
  }

  is(name: string, keyword: string): boolean {
    return this.text(name).toUpperCase() === keyword;
  }
}

/** One item of a file is left out, and the rest goes on. */
export class Skip extends Error {
  constructor(readonly reason: SkipReason) {
    super(reason);
  }
}

const textProperties = ['summary', 'description', 'location', 'uid', 'tzid', 'x-wr-calname', 'x-alt-desc'];

/** Only text is decoded. Dates and rules stay as written, since ical.js throws on forms that real apps use. */
const textOnly = {
  ...ICAL.design.icalendar,
  value: { text: ICAL.design.icalendar.value.text },
  param: {},
  property: Object.fromEntries(textProperties.map((name) => [name, { defaultType: 'text' }])),
};

function textOf(file: Buffer): string {
  const raw = file.toString('latin1');
  const encoding = getBOMEncoding(file) ?? 'utf-8';
  // RFC 5545 lets a line be folded in the middle of a UTF-8 character.
  const whole =
    encoding === 'utf-8' ? Buffer.from(raw.replace(/\r?\n[ \t](?=[\x80-\xBF])/g, ''), 'latin1') : file;
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(whole);
  } catch {
    throw new HttpError(400, /BEGIN:VCALENDAR/i.test(raw) ? 'calendarEncoding' : 'notACalendar');
  }
}

/** A file that was copied from a mail or a web page has no-break spaces at its folds. */
function* unfold(text: string): Generator<string> {
  let pieces: string[] = [];
  let isQuotedPrintable = false;
  // Spaces after the first line were added to every line, and would land inside folded words.
  const padding = text.match(/BEGIN:VCALENDAR([ \t]*)/i)?.[1];
  for (const [padded] of text.matchAll(/[^\r\n]+/g)) {
    const line = padding && padded.endsWith(padding) ? padded.slice(0, -padding.length) : padded;
    if (!line) continue;
    // Quoted-printable text breaks its own lines with "=", though a fold may also fall inside an escape.
    if (isQuotedPrintable && pieces.at(-1)?.trimEnd().endsWith('=') && !/^(\s[\dA-F]{2}|END:)/.test(line)) {
      pieces.push(pieces.pop()?.trimEnd().slice(0, -1) ?? '', line.replace(/^\t/, ''));
    } else if (/^[ \t\u00A0]/.test(line) && pieces.length > 0) {
      pieces.push(line.slice(1));
    } else {
      if (pieces.length > 0) yield pieces.join('');
      pieces = [line.trimStart()];
      isQuotedPrintable = /^[^:]*;ENCODING="?QUOTED-PRINTABLE/i.test(line);
    }
  }
  yield pieces.join('');
}

function decodedValue({ value, parameters }: Property): string {
  try {
    const decoder = new TextDecoder(parameters.charset, { fatal: true });
    return value.replace(/[!-~]+/g, (word) => decoder.decode(decodeQuotedPrintable(word)));
  } catch {
    throw new HttpError(400, 'calendarEncoding');
  }
}

/** Unquoted, the colon of TZID=GMT+05:30 would end the parameters. */
const quoteOffsetZone = (line: string): string =>
  line.replace(/^([\w;=-]{1,60};TZID=)(\(?(?:GMT|UTC)?[+-]\d\d?:\d\d(?:\)[^:;"]*)?)(?=[:;])/i, '$1"$2"');

function readLine(line: string): [string, Property] | undefined {
  try {
    const [name, parameters, , value] = ICAL.parse.property(quoteOffsetZone(line), textOnly) as [
      string,
      Property['parameters'],
      string,
      string,
    ];
    return [name.trim(), { value: value.trim(), parameters }];
  } catch {
    return undefined;
  }
}

/** The calendars in a file. Lines are parsed singly, so that one bad line does not cost the whole file. */
export function readCalendars(file: Buffer): Component[] {
  const root = new Component('');
  const open = [root];
  let events = 0;
  let lastText: Property | undefined;
  const encoded: Property[] = [];

  for (const line of unfold(stripVTControlCharacters(textOf(file)))) {
    const [, edge, name = ''] =
      line.match(/^(BEGIN|END)\s*:\s*([\w-]+)\W*$/i)?.map((part) => part.toUpperCase()) ?? [];
    const current = open.at(-1) ?? root;
    if (edge === 'BEGIN') {
      if (name === 'VEVENT' && ++events > importLimits.events) {
        throw new HttpError(413, 'tooManyToImport', { limit: importLimits.events });
      }
      const child = new Component(name, current);
      current.children.push(child);
      open.push(child);
    } else if (edge === 'END') {
      if (name === current.name) open.pop();
    } else {
      const read = readLine(line);
      // Some apps leave a text's own line breaks unescaped.
      if (!read && lastText) lastText.value += `\n${line}`;
      if (read?.[1].value) current.add(...read);
      if (read && /^quoted-printable$/i.test(read[1].parameters.encoding ?? '')) encoded.push(read[1]);
      if (read) lastText = read[0] === 'description' || read[0] === 'location' ? read[1] : undefined;
    }
    if (edge) lastText = undefined;
  }

  const calendars = root.children.filter(({ name }) => name === 'VCALENDAR');
  if (calendars.length === 0) throw new HttpError(400, 'notACalendar');
  if (open.length > 1) throw new HttpError(400, 'calendarCutShort');
  if (calendars.some((calendar) => calendar.is('version', '1.0'))) throw new HttpError(400, 'calendarTooOld');
  for (const property of encoded) property.value = decodedValue(property);
  return calendars;
}
