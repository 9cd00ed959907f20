import { createHash } from 'node:crypto';
import { reportKind } from '@porchlight/common/contracts/safety';
import { BERLIN as zone } from '../../support/calendar';
import { photoForm } from '../../support/photos';
import { optionIn } from '../../support/polls';
import { themeBody } from '../../support/themes';
import type { Parts } from './requests';
import { draft, eventStart, words, type World } from './world';

const outsiders = { signedOut: 401, stranger: 404, removed: 404 };

/** Who is refused, and how. Everyone else is let through. */
export const refusalsOf = {
  anyone: {},
  signedIn: { signedOut: 401 },
  members: outsiders,
  membersButAuthor: { ...outsiders, author: 400 },
  owner: { ...outsiders, member: 403, author: 403 },
  author: { ...outsiders, member: 403, owner: 403 },
  authorOrOwner: { ...outsiders, member: 403 },
  /** Nobody else even learns that it exists. */
  authorAlone: { ...outsiders, member: 404, owner: 404 },
  whoOwnsNoGroup: { signedOut: 401, stranger: 409, author: 409, owner: 409 },
  /** Reading a calendar takes a process, so these callers pass the gate with an empty one. */
  signedInWithAFile: { signedOut: 401, stranger: 400, removed: 400, member: 400, author: 400, owner: 400 },
};

export type Rule = [route: string, openTo: keyof typeof refusalsOf, request?: Parts];

/** For every route: who may call it, and a valid request that fills its fields. */
export function rulesOf({ server, ids, fresh, secrets, photo }: World): Rule[] {
  const { groupId, optionId, postPhotoId, flashPhotoId, profileId, userId } = ids;
  const { email, token, code, inviteCode, idToken, nonce } = secrets;
  const at = (id: string, body?: object, query?: Parts['query']): Parts => ({ params: { id }, body, query });
  const inGroup = (query = {}): Parts => ({ query: { groupId, ...query } });

  const [title, text, language, today] = ['Picnic', 'Bring boots', 'en', eventStart.slice(0, 10)];
  const option = { id: fresh.optionId, ...optionIn(20) };
  const trip = { day: option.start.slice(0, 10), days: 3 };
  const deadline = optionIn(5).start;
  const occurrence = { occurrenceStart: eventStart };
  const event = {
    ...{ title, place: title, note: text, busy: true, reminderMin: 10, allDay: false },
    ...{ start: eventStart, end: optionIn(4).start, zone },
  };
  const weekly = { frequency: 'weekly', interval: 2, weekdays: [1, 4], weekStart: 0, count: 5 };
  const monthly = { frequency: 'monthly', monthlyBy: 'lastDay', until: optionIn(400).start.slice(0, 10) };
  const link = { type: 'text', text, marks: [{ type: 'link', attrs: { href: 'https://example.com' } }] };
  const picture = { mediaId: ids.unpublishedId, size: 'small', cornerRadius: 24, caption: text, width: 16 };
  const post = {
    ...{ title, date: today, themeId: ids.themeId, zone },
    body: {
      type: 'doc',
      content: [
        { type: 'heading', attrs: { level: 2 }, content: [link] },
        { type: 'photo', attrs: picture },
      ],
    },
  };
  const toMeetup = { linkedEntryType: 'meetup', linkedEntryId: ids.meetupId };
  const toEvent = {
    linkedEntryType: 'personal',
    linkedEntryId: ids.eventId,
    linkedOccurrenceStart: eventStart,
  };
  const plainPost = { title, body: { type: 'doc', content: [] }, ...toMeetup };
  const digest = createHash('sha256').update(draft.content).digest('hex');
  const blogFilter = { authorProfileId: profileId, month: '2199-12' };
  const theme = themeBody({ font: 'lora', cornerStyle: 'round' });
  const upload = (purpose: string, id: string): Parts => ({
    ...inGroup({ purpose, id, sortAt: '2027-03-10T12:00:00.000Z' }),
    body: photoForm(photo),
  });
  const span = { from: optionIn(0).start, to: optionIn(30).start, zone };
  const busy = [{ start: event.start, end: event.end }];

  return [
    ['GET /health', 'anyone'],
    ['GET /.well-known/apple-app-site-association', 'anyone'],
    ['GET /.well-known/assetlinks.json', 'anyone'],
    ...['privacy', 'terms', 'contact', 'delete-account'].map((page): Rule => [
      `GET /${page}`,
      'anyone',
      { query: { language } },
    ]),
    ['POST /auth/link', 'anyone', { body: { email, language, inviteCode } }],
    ['POST /auth/link/preview', 'anyone', { body: { token, retryKey: fresh.retryKey } }],
    ['POST /auth/verify', 'anyone', { body: { token, retryKey: fresh.retryKey } }],
    ['POST /auth/verify', 'anyone', { body: { email, code, retryKey: fresh.retryKey } }],
    ['POST /auth/apple', 'anyone', { body: { idToken, nonce, name: title, language } }],
    ['POST /auth/ended-sessions', 'anyone', { body: { tokenHash: '0'.repeat(64) } }],
    ['POST /auth/account-status', 'anyone', { body: { idHash: '0'.repeat(64) } }],
    ['PUT /auth/cookie', 'signedIn'],
    ['POST /auth/cookie/restore', 'anyone'],
    ['DELETE /auth/cookie', 'anyone'],
    ['POST /auth/sign-out', 'signedIn', { body: { where: 'everywhere' } }],

    ['GET /me', 'signedIn'],
    ['PATCH /me', 'signedIn', { body: { displayName: title, language, calendarSync: true } }],
    ['PATCH /me', 'authorAlone', { body: { appThemeId: ids.appThemeId } }],
    ['DELETE /me', 'whoOwnsNoGroup', { query: { posts: 'delete' } }],
    ['GET /calendar/export/parts', 'signedIn'],
    ['GET /calendar/export/size', 'signedIn'],
    ['GET /me/export', 'signedIn'],
    ['GET /me/export/size', 'signedIn'],
    ['PUT /me/push-token', 'signedIn', { body: { token } }],
    ['GET /premium', 'signedIn'],
    ['POST /premium/refresh', 'signedIn'],

    ['GET /groups', 'signedIn'],
    [
      'POST /groups',
      'signedIn',
      { body: { id: fresh.groupId, name: title, colour: '#7B3FB5', membersSettle: true } },
    ],
    ['POST /groups/join', 'signedIn', { body: { inviteCode } }],
    ['POST /groups/join/name', 'anyone', { body: { inviteCode } }],
    ['POST /groups/join/preview', 'signedIn', { body: { inviteCode } }],
    ['GET /groups/:id', 'members', at(groupId)],
    ['PATCH /groups/:id', 'owner', at(groupId, { name: title, colour: '#7B3FB5', membersSettle: true })],
    ['DELETE /groups/:id', 'owner', at(groupId)],
    ['GET /deleted-groups', 'signedIn'],
    ['GET /deleted-groups/:id/status', 'signedIn', at(ids.deletedGroupId)],
    ['POST /deleted-groups/:id/restore', 'authorAlone', at(ids.deletedGroupId)],
    ['DELETE /deleted-groups/:id', 'authorAlone', at(ids.deletedGroupId)],
    ['POST /groups/:id/reset-invite', 'owner', at(groupId)],
    ['GET /groups/:id/members', 'members', at(groupId)],
    ['DELETE /groups/:id/members/:userId', 'authorOrOwner', { params: { id: groupId, userId } }],
    ['PUT /groups/:id/owner', 'owner', at(groupId, { userId })],
    ['PUT /groups/:id/mute', 'members', at(groupId, { muted: true })],
    ['GET /groups/:id/export', 'members', at(groupId, undefined, { zone })],
    ['GET /groups/:id/export/size', 'members', at(groupId)],

    ['GET /profiles', 'members', inGroup()],
    ['POST /profiles', 'members', { body: { groupId, id: fresh.profileId, nickname: title } }],
    ['POST /profiles', 'authorAlone', { body: { groupId, nickname: title, avatarMediaId: ids.avatarId } }],
    ['PATCH /profiles/:id', 'authorAlone', at(profileId, { nickname: title, avatarMediaId: ids.avatarId })],
    ['POST /profiles/:id/activate', 'authorAlone', at(ids.extraProfileId)],
    ['POST /profiles/:id/reset', 'owner', at(profileId)],
    ['DELETE /profiles/:id', 'authorAlone', at(ids.extraProfileId)],

    ['POST /polls', 'members', { body: { groupId, id: fresh.pollId, title, options: [option], deadline } }],
    [
      'POST /polls',
      'owner',
      { body: { groupId, title, note: text, zone, options: [trip], confirmed: true } },
    ],
    ['GET /polls', 'members', inGroup({ order: 'agenda' })],
    ['GET /polls', 'members', inGroup()],
    ['GET /polls/:id', 'members', at(ids.pollId)],
    ['PATCH /polls/:id', 'authorOrOwner', at(ids.pollId, { title, deadline, addOptions: [option] })],
    ['PATCH /polls/:id', 'authorOrOwner', at(ids.pollId, { changeOptions: [{ ...option, id: optionId }] })],
    ['PATCH /polls/:id', 'authorOrOwner', at(ids.pollId, { removeOptions: [optionId] })],
    [
      'PATCH /polls/:id',
      'members',
      at(ids.pollId, { zone, addOptions: [trip], revision: 0, editId: 'first' }),
    ],
    [
      'PATCH /polls/:id',
      'authorOrOwner',
      at(ids.pollId, { zone, changeOptions: [{ ...trip, id: optionId }] }),
    ],
    ['PATCH /polls/:id', 'owner', at(ids.meetupId, { title, note: text })],
    ['PUT /polls/:id/attendance', 'members', at(ids.meetupId, { answer: 'no', answeredAt: deadline })],
    ['POST /polls/:id/remind', 'members', at(ids.pollId)],
    [
      'PUT /polls/:id/repeat',
      'owner',
      at(ids.meetupId, { zone, repeat: { ...monthly, interval: 1, monthlyBy: 'date' } }),
    ],
    ['DELETE /polls/:id/repeat', 'owner', at(ids.meetupId)],
    ['PUT /polls/:id/vote', 'members', at(ids.pollId, { optionId, answer: 'yes', votedAt: deadline })],
    ['POST /polls/:id/confirm', 'owner', at(ids.pollId, { optionId, revision: 0 })],
    ['DELETE /polls/:id', 'owner', at(ids.pollId)],
    ['POST /polls/:id/cancel', 'owner', at(ids.pollId)],
    ['GET /polls/:id/messages', 'members', at(ids.pollId, undefined, { around: ids.messageId })],
    [
      'POST /polls/:id/messages',
      'members',
      at(ids.pollId, { id: fresh.messageId, text, replyToId: ids.messageId }),
    ],
    ['DELETE /messages/:id', 'authorOrOwner', at(ids.messageId)],
    ['PUT /polls/:id/read', 'members', at(ids.pollId, { sequence: 1 })],
    ['GET /meetups', 'signedIn'],
    ['GET /open-options', 'signedIn'],

    ['POST /media', 'members', upload('post', fresh.mediaId)],
    ['POST /media', 'members', upload('flash', fresh.flashPhotoId)],
    ['GET /media/:id', 'members', at(ids.mediaId, undefined, { width: 180 })],
    ['GET /media/:id', 'members', at(flashPhotoId)],
    ['GET /media/:id', 'authorAlone', at(ids.unpublishedId)],
    ['GET /flash-photos', 'members', inGroup({ profileId })],
    ['GET /flash-photos/by-uploader', 'members', inGroup()],
    ['GET /flash-photos/for-posts', 'members', inGroup()],
    ['PUT /flash-photos/:id/permission', 'author', at(flashPhotoId, { allowsPosts: true })],
    ['GET /flash-photos/quota', 'signedIn'],
    ['PUT /flash-photos/seen', 'members', { body: { groupId, upTo: deadline } }],
    ['POST /flash-photos/:id/keep', 'author', at(flashPhotoId, { id: fresh.mediaId })],
    ['DELETE /flash-photos/:id', 'authorOrOwner', at(flashPhotoId)],

    ['GET /drafts', 'signedIn'],
    ['GET /drafts/:id', 'authorAlone', at(ids.draftId)],
    // A draft may name any photo, since its upload can come later.
    [
      'PUT /drafts/:id',
      'members',
      at(fresh.draftId, { ...draft, groupId, mediaIds: [fresh.retryKey], replaces: digest }),
    ],
    ['DELETE /drafts/:id', 'authorAlone', at(ids.draftId, undefined, { digest })],

    ['POST /posts', 'members', { body: { groupId, id: fresh.postId, ...plainPost } }],
    ['POST /posts', 'authorAlone', { body: { groupId, ...post, ...toEvent } }],
    ['GET /posts', 'members', inGroup(blogFilter)],
    ['GET /posts/photos', 'members', inGroup(blogFilter)],
    ['GET /posts/outline', 'members', inGroup({ authorProfileId: profileId })],
    ['GET /posts/year', 'members', inGroup({ year: today.slice(0, 4), zone: 'UTC' })],
    ['GET /posts/memory', 'members', inGroup({ today })],
    ['GET /posts/linked', 'signedIn', { query: { kind: 'meetup', entryId: ids.meetupId, ...occurrence } }],
    ['GET /posts/:id', 'members', at(ids.postId)],
    ['PATCH /posts/:id', 'author', at(ids.postId, { version: 1, refreshTheme: true, ...post, ...toEvent })],
    ['PATCH /posts/:id', 'author', at(ids.postId, { version: 1, ...toMeetup })],
    ['DELETE /posts/:id', 'authorOrOwner', at(ids.postId)],
    ['PUT /posts/:id/read', 'members', at(ids.postId)],
    ['PUT /posts/:id/heart', 'members', at(ids.postId)],
    ['DELETE /posts/:id/heart', 'members', at(ids.postId)],
    ['POST /posts', 'members', { body: { groupId, partOf: ids.postId, body: plainPost.body } }],
    ['GET /posts/:id/related', 'members', at(ids.postId)],
    ['PUT /posts/:id/closed', 'author', at(ids.postId, { closed: true })],
    ['POST /posts/:id/detach', 'author', at(ids.postId, { partId: ids.postId })],
    ['PUT /posts/:id/pinned', 'owner', at(ids.postId, { pinned: true })],
    ['POST /post-comments', 'members', { body: { postId: ids.postId, id: fresh.commentId, text } }],
    ['GET /post-comments', 'members', { query: { postId: ids.postId } }],
    ['PUT /post-comments/seen', 'members', { body: { postId: ids.postId, upTo: deadline } }],
    ['POST /photo-comments', 'members', { body: { postPhotoId, id: fresh.commentId, text } }],
    ['POST /photo-comments', 'members', { body: { flashPhotoId, text } }],
    ['GET /photo-comments', 'members', { query: { postPhotoId } }],
    ['GET /photo-comments', 'members', { query: { flashPhotoId } }],
    ['PUT /photo-comments/seen', 'members', { body: { postPhotoId, upTo: deadline } }],
    ['PUT /photo-comments/seen', 'members', { body: { flashPhotoId, upTo: deadline } }],
    ['DELETE /photo-comments/:id', 'authorOrOwner', at(ids.commentId)],

    ...reportKind.options.map((kind): Rule => [
      'POST /reports',
      'members',
      { body: { kind, id: ids[`${kind}Id`], reason: text } },
    ]),
    ['GET /blocks', 'signedIn'],
    ['PUT /blocks/:userId', 'membersButAuthor', { params: { userId } }],
    ['DELETE /blocks/:userId', 'members', { params: { userId } }],

    ['GET /themes', 'signedIn', { query: { scope: 'blog' } }],
    ['POST /themes', 'signedIn', { body: { id: fresh.themeId, ...theme } }],
    ['PATCH /themes/:id', 'authorAlone', at(ids.themeId, theme)],
    ['DELETE /themes/:id', 'authorAlone', at(ids.themeId)],

    ['GET /calendar', 'signedIn', { query: { ...span, birthdays: true, posts: true } }],
    ['GET /calendar/entries/:kind/:id', 'members', { params: { kind: 'meetup', id: ids.meetupId } }],
    [
      'GET /calendar/entries/:kind/:id',
      'authorAlone',
      { params: { kind: 'personal', id: ids.eventId }, query: occurrence },
    ],
    ['GET /calendar/reminders', 'signedIn', { query: { zone } }],
    ['POST /calendar/search', 'signedIn', { body: { query: words.group, zone } }],
    ['POST /events', 'signedIn', { body: { id: fresh.eventId, ...event, repeat: weekly } }],
    ['POST /events', 'authorAlone', { body: { ...event, repeatLike: { id: ids.eventId, ...occurrence } } }],
    [
      'PATCH /events/:id',
      'authorAlone',
      at(ids.eventId, { ...event, repeat: monthly, ...occurrence, scope: 'all', viewerZone: zone }),
    ],
    ['DELETE /events/:id', 'authorAlone', at(ids.eventId, undefined, { ...occurrence, scope: 'this' })],
    ['POST /event-edits/:id/undo', 'authorAlone', at(ids.editId)],
    ['GET /event-deletions', 'signedIn'],
    ['DELETE /event-deletions', 'signedIn', { query: { upTo: eventStart } }],
    ['DELETE /event-deletions/:id', 'authorAlone', at(ids.deletionId)],
    ['POST /event-deletions/:id/undo', 'authorAlone', at(ids.deletionId)],
    [
      'POST /events/:id/copies',
      'authorAlone',
      at(ids.eventId, { ...occurrence, zone, copies: [{ id: fresh.eventId, day: today }] }),
    ],
    ['POST /calendar/import', 'signedInWithAFile', { query: { zone, name: title } }],
    ['GET /calendar/imports', 'signedIn'],
    ['DELETE /calendar/imports/:id', 'authorAlone', at(ids.importId)],
    ['GET /calendar/export', 'signedIn'],
    ['GET /calendar/meetups/:id/export', 'members', at(ids.meetupId)],
    ['GET /calendar/subscription', 'signedIn'],
    ['POST /calendar/subscription', 'signedIn'],
    ['PATCH /calendar/subscription', 'signedIn', { body: { includesPersonal: true } }],
    ['DELETE /calendar/subscription', 'signedIn'],
    ['GET /calendar/feeds/:secret/meetups.ics', 'anyone', { params: { secret: secrets.feedSecret } }],
    [
      'POST /calendar/follows',
      'signedInWithAFile',
      { body: { url: server.calendars.publish('empty', ''), zone, name: title } },
    ],
    ['GET /calendar/follows', 'signedIn'],
    ['POST /calendar/follows/:id/refresh', 'authorAlone', at(ids.followId)],
    ['DELETE /calendar/follows/:id', 'authorAlone', at(ids.followId)],

    ['GET /me/sharing', 'signedIn'],
    ['PUT /groups/:id/free-times', 'members', at(groupId, { shared: true })],
    ['GET /groups/:id/free-times', 'members', at(groupId, undefined, { ...span, except: ids.meetupId })],
    ['PUT /me/phone-busy-times', 'signedIn', { body: { busy } }],
    ['PATCH /me/phone-busy-times', 'signedIn', { body: { busy } }],
    ['DELETE /me/phone-busy-times', 'signedIn'],
    ['PUT /me/birthday', 'members', { body: { birthday: '02-29', groupIds: [groupId] } }],
    ['DELETE /me/birthday', 'signedIn'],

    ['GET /notifications', 'signedIn'],
    ['GET /notifications/unread', 'signedIn'],
    ['GET /notifications/unread/count', 'signedIn'],
    ['POST /notifications/read', 'signedIn', { body: { upTo: deadline } }],
    ['GET /notifications/settings', 'signedIn'],
    ['PUT /notifications/kinds/:kind', 'signedIn', { params: { kind: 'chat' }, body: { on: false } }],
    ['PUT /notifications/mail/:topic', 'signedIn', { params: { topic: 'digest' }, body: { on: false } }],
    ['GET /mail/unsubscribe/:token', 'anyone', { params: { token: secrets.unsubscribeToken } }],
    ['POST /mail/unsubscribe/:token', 'anyone', { params: { token: secrets.unsubscribeToken } }],
    ['PUT /polls/:id/seen', 'members', at(ids.meetupId, { revision: 1 })],
    ['GET /polls/:id/reminders', 'members', at(ids.meetupId)],
    ['PUT /polls/:id/reminders', 'members', at(ids.meetupId, { minutes: [30] })],
    [
      'PATCH /me/device',
      'signedIn',
      { body: { zone, locale: 'en-GB', uses24HourClock: true, syncsCalendar: true, reminders: ['a 1'] } },
    ],
    ['POST /search', 'signedIn', { body: { query: words.group, withComments: true } }],
    ['POST /search', 'members', { body: { groupId, query: words.group, kind: 'post' } }],
  ];
}
