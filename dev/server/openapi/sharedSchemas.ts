import { author } from '@porchlight/common/contracts/author';
import { entry, entryDetail, moment } from '@porchlight/common/contracts/calendar';
import { message } from '@porchlight/common/contracts/chat';
import { commentsApi, postCommentsApi } from '@porchlight/common/contracts/comments';
import { day, hexColour, id, instant } from '@porchlight/common/contracts/fields';
import { flashApi } from '@porchlight/common/contracts/flash';
import { group } from '@porchlight/common/contracts/groups';
import { cornerStyle, decor, look, themeColours, themeFont } from '@porchlight/common/contracts/look';
import { user } from '@porchlight/common/contracts/me';
import { storedMedia } from '@porchlight/common/contracts/media';
import { notificationKind } from '@porchlight/common/contracts/notifications';
import { meetup, newOption, poll } from '@porchlight/common/contracts/polls';
import { postBody } from '@porchlight/common/contracts/postBody';
import { postPreview, postsApi } from '@porchlight/common/contracts/posts';
import { plan } from '@porchlight/common/contracts/premium';
import { profile } from '@porchlight/common/contracts/profiles';
import { clientFrame } from '@porchlight/common/contracts/realtime';
import { repeat } from '@porchlight/common/contracts/repeat';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { theme } from '@porchlight/common/contracts/themes';
import { z } from 'zod';

export const errorBody = z.object({
  error: z.object({
    code: z.string().describe('Stable, for programs. A later release may add more'),
    message: z.string().describe('In English'),
    limit: z.number().optional().describe('The number that the message mentions'),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('Faults by path, such as `{"options.0.place": "tooLong:120"}`'),
  }),
});

/** Written out once under these names, and referred to everywhere else. */
export const sharedSchemas: Record<string, z.ZodType> = {
  Author: author,
  ClientFrame: clientFrame,
  Colour: hexColour,
  CornerStyle: cornerStyle,
  Day: day,
  Decor: decor,
  Entry: entry,
  EntryDetail: entryDetail,
  Error: errorBody,
  FlashPhoto: flashApi.list.response.shape.items.element,
  Group: group,
  Id: id,
  Instant: instant,
  Look: look,
  Meetup: meetup,
  Message: message,
  Moment: moment,
  NewOption: newOption,
  NotificationKind: notificationKind,
  PhotoComment: commentsApi.create.response,
  Plan: plan,
  Poll: poll,
  Post: postsApi.get.response,
  PostBody: postBody,
  PostComment: postCommentsApi.create.response,
  PostPreview: postPreview,
  PostSummary: postsApi.list.response.shape.items.element,
  Profile: profile,
  Repeat: repeat,
  SignedIn: signInApi.verify.response,
  StoredMedia: storedMedia,
  Theme: theme,
  ThemeColours: themeColours,
  ThemeFont: themeFont,
  User: user,
};
