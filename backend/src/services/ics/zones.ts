import { ianaZone } from '@porchlight/common/contracts/fields';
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

/** Outlook's labels: "(UTC+01:00) Amsterdam, Berlin, Bern" and "(GMT-05:00) Eastern Time (US & Canada)". */
function zoneLabelled(tzid: string): string | undefined {
  const places = tzid.match(/^\((?:UTC|GMT)[^)]*\)\s*(.+)/i)?.[1];
  if (!places) return undefined;
  const zoneOfCity = (city: string): string | undefined =>
    ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific']
      .map((area) => ianaZone(`${area}/${city.trim().replaceAll(' ', '_')}`))
      .find(Boolean);
  return (
    zoneNamed(places.replace(/ Time \(US.*/, ' Standard Time')) ??
    places.split(/[,/]/).map(zoneOfCity).find(Boolean)
  );
}

/** Zones that keep an offset of no whole hours all year. */
const steadyZones: Record<string, string> = {
  '-9:30': 'Pacific/Marquesas',
  '+3:30': 'Asia/Tehran',
  '+4:30': 'Asia/Kabul',
  '+5:30': 'Asia/Kolkata',
  '+5:45': 'Asia/Kathmandu',
  '+6:30': 'Asia/Yangon',
  '+8:45': 'Australia/Eucla',
  '+9:30': 'Australia/Darwin',
};

/** GMT+02, UTC-3, (UTC+05:30) or a time's own -0500. */
function zoneOfOffset(tzid: string): ((wall: number) => FileZone) | undefined {
  const [, sign, digits, minutes = '00'] =
    tzid.replace(/\s/g, '').match(/^\(?(?:GMT|UTC)?([+-])(0?\d|1[0-4])(?:[:.]?([0-5]\d))?\)?$/i) ?? [];
  if (!digits) return undefined;
  const hours = Number(digits);
  const offset = readOffset(sign + digits.padStart(2, '0') + minutes);
  // The Etc zones count the other way round.
  const name = ianaZone(
    minutes === '00'
      ? `Etc/GMT${sign === '+' ? '-' : '+'}${hours}`
      : (steadyZones[`${sign}${hours}:${minutes}`] ?? ''),
  );
  return (wall) =>
    name && wallOf(wall - offset, name) === wall
      ? { name, shift: 0, lasts: true }
      : { name: 'UTC', shift: -offset, lasts: false };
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

  function resolveZone(tzid: string, year: number): (wall: number) => FileZone {
    const definition = definitions.get(tzid);
    // An abbreviation such as EST or IST stands for several zones, so the file's own rules come first.
    if (definition && (/^[A-Z]{3}$/.test(tzid) || !zoneNamed(tzid)))
      return readDefinition(definition, year, viewerZone);
    const name = zoneNamed(tzid) ?? zoneLabelled(tzid);
    const read = name ? () => ({ name, shift: 0, lasts: true }) : zoneOfOffset(tzid);
    if (!read) throw new Skip('unknownZone');
    return read;
  }

  return (tzid, wall) => {
    const year = new Date(wall).getUTCFullYear();
    const key = `${year} ${tzid}`;
    const read = known.get(key) ?? resolveZone(tzid, year);
    known.set(key, read);
    return read(wall);
  };
}
