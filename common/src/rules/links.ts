export const INVITE_CODE_LENGTH = 8;

// Secrets ride in the fragment, which browsers send to no server or log.
export const signInPath = (token: string): string => `/app/sign-in#token=${token}`;
export const invitePath = (inviteCode: string): string => `/app/join#code=${inviteCode}`;

export const signInTokenIn = (link: string): string | undefined => link.match(/#token=([\w-]+)/)?.[1];
/** The path of a link to a screen. Sign-in and invite links have none. */
export const screenPathIn = (link: string): string | undefined => link.match(/\/app\/[^#]+$/)?.[0];
export const inviteCodeIn = (link: string): string | undefined =>
  link.match(/(?:#|%23)code(?:=|%3D)([a-z\d]+)/i)?.[1]?.toUpperCase();

/** Undoes full-width typing, and drops the invisible marks that copying picks up. */
export const plainCharacters = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');

/** A code without the spaces and dashes that people put in it. */
export const bareCode = (typed: string): string =>
  plainCharacters(typed)
    .replace(/[\s.\u2010-\u2015\u2212\u30FC-]/g, '')
    .toUpperCase();
