import { chatApi } from '@porchlight/common/contracts/chat';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { eventsApi } from '@porchlight/common/contracts/events';
import { photoRadiusOf } from '@porchlight/common/contracts/look';
import { answer, pollsApi } from '@porchlight/common/contracts/polls';
import type { BodyBlock } from '@porchlight/common/contracts/postBody';
import { postsApi } from '@porchlight/common/contracts/posts';
import { HOUR, MINUTE } from '@porchlight/common/durations';
import { blogLooks } from '@porchlight/common/themes/builtIn';
import type { DemoWorld } from './DemoWorld';
import type { DemoPost } from './posts';
import { demoGroups, friends, type DemoEvent, type DemoPoll } from './records';

/** Everyone has seen what happened before this day. */
const FIRST_UNSEEN_DAY = -2;

export async function seedPoll(stage: DemoWorld, plan: DemoPoll): Promise<void> {
  const { cast, clock } = stage;
  const { members } = demoGroups[plan.circle];
  clock.set(stage.instant(plan.madeOn, 17));
  const poll = await cast[plan.by].call(pollsApi.create, {
    body: {
      groupId: stage.groups[plan.circle].id,
      title: plan.title,
      deadline: plan.closesOn === undefined ? undefined : stage.instant(plan.closesOn, 21),
      options: plan.options.map(([day, hour, hours, place]) => ({
        start: stage.instant(day, hour),
        durationMin: hours * 60,
        place,
      })),
    },
  });
  const params = { id: (stage.pollIds[plan.title] = poll.id) };

  for (const member of members) {
    for (const [index, option] of poll.options.entries()) {
      const said = answer.options.find((word) => word[0] === plan.votes[member]?.[index]);
      if (said)
        await cast[member].call(pollsApi.vote, { params, body: { optionId: option.id, answer: said } });
    }
  }
  let sequence = 0;
  for (const [friend, text] of plan.chat ?? []) {
    clock.advance(4 * MINUTE);
    ({ sequence } = await cast[friend].call(chatApi.send, { params, body: { text } }));
  }
  if (plan.madeOn < FIRST_UNSEEN_DAY) {
    await Promise.all(
      members.map((member) => cast[member].call(chatApi.markRead, { params, body: { sequence } })),
    );
  }

  clock.advance(3 * HOUR);
  const owner = cast[members[0]];
  const [first] = poll.options;
  if (plan.outcome === 'confirm' && first)
    await owner.call(pollsApi.confirm, { params, body: { optionId: first.id } });
  if (plan.outcome === 'cancel') await owner.call(pollsApi.cancel, { params });
  await stage.settle();
}

export async function seedPost(stage: DemoWorld, story: DemoPost): Promise<void> {
  const { cast, clock } = stage;
  const { by, circle, title, theme, about } = story;
  clock.set(stage.instant(story.day, 18));
  const cornerRadius = photoRadiusOf[blogLooks[theme].cornerStyle];
  const content = await Promise.all(
    story.blocks.map(async (block): Promise<BodyBlock> => {
      if (!('shot' in block)) return block;
      const { shot, size, caption } = block;
      const mediaId = await stage.upload(by, circle, 'post', shot, size === 'small');
      return { type: 'photo', attrs: { mediaId, size, caption, cornerRadius, themeCorners: true } };
    }),
  );
  const post = await cast[by].call(postsApi.create, {
    body: {
      groupId: stage.groups[circle].id,
      title,
      body: { type: 'doc', content },
      themeId: theme,
      zone: stage.zone,
      ...(about && { linkedEntryType: 'meetup', linkedEntryId: stage.pollIds[about] }),
    },
  });
  const params = { id: (stage.postIds[title] = post.id) };

  for (const [index, print] of story.blocks.filter((block) => 'shot' in block).entries()) {
    for (const [friend, text] of print.comments ?? []) {
      clock.advance(3 * MINUTE);
      await cast[friend].call(commentsApi.create, { body: { postPhotoId: post.photos[index]?.id, text } });
    }
  }
  for (const friend of story.hearts) await cast[friend].call(postsApi.giveHeart, { params });
  const readers = story.day < FIRST_UNSEEN_DAY ? demoGroups[circle].members : story.hearts;
  await Promise.all(readers.map((friend) => cast[friend].call(postsApi.markRead, { params })));
}

export async function seedEvent(
  stage: DemoWorld,
  { day, hour, length, weekly, deleted, ...event }: DemoEvent,
): Promise<void> {
  const times =
    hour === undefined
      ? { allDay: true, start: stage.date(day), end: stage.date(day + length) }
      : { start: stage.instant(day, hour), end: stage.instant(day, hour + length) };
  stage.goBackHours(30);
  const owner = stage.cast[friends[0]];
  const { id } = await owner.call(eventsApi.create, {
    body: { ...event, ...times, zone: stage.zone, repeat: weekly && { frequency: 'weekly' } },
  });
  if (deleted) await owner.call(eventsApi.remove, { params: { id }, query: {} });
}
