export const INVITE_CODE_LENGTH = 8;

// Secrets ride in the fragment, which browsers send to no server or log.
export const signInPath = (token: string): string => `/app/sign-in#token=${token}`;
export const invitePath = (inviteCode: string): string => `/app/join#code=${inviteCode}`;

export const signInTokenIn = (link: string): string | undefined => link.match(/#token=([\w-]+)/)?.[1];
/** The path of a link to a screen. Sign-in and invite links have none. */
export const screenPathIn = (link: string): string | undefined => link.match(/\/app\/[^#]+$/)?.[0];

const inviteFragment = /(?:#|%23)code(?:=|%3D)(?:([a-z\d]{4})(?:[ +\u2010-\u2015-]|%20|%2D))?([a-z\d]+)/i;

/** The code may be in two halves, as the app shows it. */
export const inviteCodeIn = (link: string): string | undefined =>
  link.match(inviteFragment)?.slice(1).join('').toUpperCase();

/** Undoes full-width typing, and drops the invisible marks that copying picks up. */
export const plainCharacters = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');

/** A code without the spaces, dashes and quotes that people put in and around it. */
const bareCode = (text: string): string => text.replace(/[\s\p{P}`<>\u2212\u30FC]/gu, '').toUpperCase();

/** The one code of this shape in a pasted message, or else what follows its label. */
export function codeIn(typed: string, shape: RegExp): string {
  const text = plainCharacters(typed);
  const [code, another] = new Set(text.match(shape)?.map(bareCode));
  return code && !another ? code : bareCode(text.slice(text.lastIndexOf(':') + 1));
}

// A name holds an @ only in quotes, or when it is the address itself. Otherwise this is a list.
const namedAddress = /^(?:"[^"]*" *|[^<>@]*)<([^<>]*)>|^([^\s<>]+) *<(?:mailto:)?\2>/i;
const wrapping = /^[\s"“”„‘«「(]+|[\s"“”’»」).,;。]+$/g;

/** An address as it is copied from a mail program, a contact card or a web page. */
export function addressIn(typed: string): string {
  const address = plainCharacters(typed)
    .trim()
    .replace(namedAddress, '$1$2')
    .replace(wrapping, '')
    .replace(/^'(.*)'$/, '$1');
  const linked = address.match(/^mailto: *([^?]*)/i)?.[1];
  return (linked ? percentDecoded(linked) : address).replaceAll('。', '.').toLowerCase();
}

function percentDecoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
