import { ianaZone } from '@porchlight/common/contracts/zone';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { findIana } from 'windows-iana';
import { readRule } from '../repeats/ruleText';
import { expandRule } from '../repeats/slots';
import { wallOf } from '../repeats/wallClock';
import { Skip, type Component } from './components';
import { readStamp, stampsOf } from './stamps';

/** The zone behind a TZID. `shift` turns the file's wall times into that zone's. */
export interface FileZone {
  name: string;
  shift: number;
  /** False when no IANA zone has the file's rules, so that the shift holds only near the time asked about. */
  lasts: boolean;
}

export type ZoneReader = (tzid: string, wall: number) => FileZone;

interface ClockChange {
  wall: number;
  offset: number;
}

function zoneNamed(written: string): string | undefined {
  const tzid = written.replace(/\s+/g, ' ');
  // Thunderbird and Evolution put a path before the name.
  const segments = tzid.split('/');
  const names = [
    tzid,
    findIana(tzid, '001')[0] ?? '',
    segments.slice(-3).join('/'),
    segments.slice(-2).join('/'),
  ];
  return names.map(ianaZone).find(Boolean);
}

function readOffset(value: string): number {
  const [, sign, hours, minutes] = value.match(/^([+-]?)(\d\d):?(\d\d)/) ?? [];
  if (!hours) throw new Skip('unknownZone');
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

function clockChangesOf(definition: Component, until: number): ClockChange[] {
  return definition.children
    .flatMap((observance) => {
      const first = readStamp(observance.text('dtstart')).wall;
      const rule = observance.text('rrule').toUpperCase();
      if (rule && readRule(rule).FREQ !== 'YEARLY') throw new Skip('unknownZone');
      const offset = readOffset(observance.text('tzoffsetto'));
      const listed = stampsOf(observance, 'rdate').map(({ wall }) => wall);
      return [first, ...listed, ...expandRule({ rule, first }, first, until)].map((wall) => ({
        wall,
        offset,
      }));
    })
    .sort((a, b) => a.wall - b.wall);
}

function offsetAt(changes: ClockChange[], wall: number): number {
  const change = changes.findLast((candidate) => candidate.wall <= wall) ?? changes[0];
  if (!change) throw new Skip('unknownZone');
  return change.offset;
}

/** Finds an IANA zone whose clocks agree with a VTIMEZONE at noon on every day of a year. */
function readDefinition(definition: Component, year: number, likeliest: string): (wall: number) => FileZone {
  const changes = clockChangesOf(definition, Date.UTC(year + 1, 0, 2));
  const noons = Array.from({ length: 366 }, (_, day) => Date.UTC(year, 0, 1, 12) + day * DAY).map((wall) => ({
    wall,
    offset: offsetAt(changes, wall),
  }));
  const name = [likeliest, 'UTC', ...wellKnownZones, ...Intl.supportedValuesOf('timeZone')].find(
    (candidate) => noons.every(({ wall, offset }) => wallOf(wall - offset, candidate) === wall),
  );
  return (wall) =>
    name ? { name, shift: 0, lasts: true } : { name: 'UTC', shift: -offsetAt(changes, wall), lasts: false };
}

/** Of the zones that agree in one year, these are the likeliest to be meant in the years after it. */
const wellKnownZones = [
  ...['New_York', 'Chicago', 'Denver', 'Los_Angeles'].map((city) => `America/${city}`),
  ...['London', 'Berlin', 'Helsinki'].map((city) => `Europe/${city}`),
  ...['Asia/Tokyo', 'Asia/Shanghai', 'Australia/Sydney', 'Pacific/Auckland'],
];

export function zoneReaderOf(components: Component[], viewerZone: string): ZoneReader {
  const definitions = new Map(
    components.filter(({ name }) => name === 'VTIMEZONE').map((zone) => [zone.text('tzid'), zone]),
  );
  const known = new Map<string, (wall: number) => FileZone>();

  function study(tzid: string, year: number): (wall: number) => FileZone {
    const definition = definitions.get(tzid);
    // An abbreviation such as EST or IST stands for several zones, so the file's own rules come first.
    const name = definition && /^[A-Z]{3}$/.test(tzid) ? undefined : zoneNamed(tzid);
    if (name) return () => ({ name, shift: 0, lasts: true });
    if (!definition) throw new Skip('unknownZone');
    return readDefinition(definition, year, viewerZone);
  }

  return (tzid, wall) => {
    const year = new Date(wall).getUTCFullYear();
    const key = `${year} ${tzid}`;
    const read = known.get(key) ?? study(tzid, year);
    known.set(key, read);
    return read(wall);
  };
}
