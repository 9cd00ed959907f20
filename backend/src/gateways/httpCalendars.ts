import { CALENDAR_TYPE, MAX_IMPORT_BYTES } from '@porchlight/common/contracts/calendarFiles';
import { followLimits } from '@porchlight/common/contracts/follows';
import { SECOND } from '@porchlight/common/durations';
import axios, { type AxiosError } from 'axios';
import ipaddr from 'ipaddr.js';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { HttpError } from '../lib/errors';
import type { CalendarGateway } from './calendars';

/** ipaddr.js calls whatever it has no name for "unicast", but only this much of IPv6 is given out. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(ip: string): boolean {
  const address = ipaddr.process(ip);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** axios's own errors hold the address, so none is passed on. */
function toHttpError({ cause, message, response }: AxiosError): HttpError {
  if (cause instanceof HttpError) return cause;
  if (message.startsWith('maxContentLength')) return new HttpError(413, 'followTooLarge');
  const isGone = [401, 403, 404, 410].includes(response?.status ?? 0);
  return new HttpError(400, isGone ? 'followGone' : 'followUnreachable');
}

/** `isAllowed` is asked about the IP address of every connection, after its name is resolved and before it is opened. */
export function httpCalendars(
  isAllowed: (ip: string) => boolean,
  timeout = followLimits.downloadSeconds * SECOND,
): CalendarGateway {
  // The filter takes the place of the library's two checks, whose errors cannot be told from a network's.
  const guard = {
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter(ip: string): true {
      if (!isAllowed(ip)) throw new HttpError(400, 'addressNotPublic');
      return true;
    },
  };
  const client = axios.create({
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent(guard),
    httpsAgent: new RequestFilteringHttpsAgent(guard),
    // A proxy from the environment would make the connection in our place, unchecked.
    proxy: false,
    maxRedirects: followLimits.redirects,
    // Counted after decompression.
    maxContentLength: MAX_IMPORT_BYTES,
    responseType: 'arraybuffer',
    headers: { accept: `${CALENDAR_TYPE}, */*;q=0.5`, 'user-agent': 'Porchlight' },
  });

  return {
    download: (url) =>
      client
        .get<Buffer>(url, {
          // Unlike axios's `timeout`, this also ends an answer that trickles.
          signal: AbortSignal.timeout(timeout),
          beforeRedirect({ protocol }) {
            if (url.startsWith('https:') && protocol !== 'https:') throw new Error('A redirect dropped TLS');
          },
        })
        .then(
          ({ data }) => data,
          (error: AxiosError) => Promise.reject(toHttpError(error)),
        ),
  };
}
