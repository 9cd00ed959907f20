import type { Post } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWords } from '../../../contexts/words';
import { useDiscardDraft } from '../../../features/drafts/useDiscardDraft';
import type { Draft } from '../../../services/drafts';
import { notePostSaved } from '../../../services/posts';
import { codeOf, describeFieldFault, Fault } from '../../../utils/faults';
import { useOnline } from '../../../utils/online';
import type { ScreenProps } from '../../../utils/routes';
import type { DraftUploads } from '../photo/useDraftUploads';
import { useDraftSession } from '../sessionContext';
import { contentOf } from './content';
import { sendDraft } from './sendDraft';

type Stage = 'idle' | 'waiting' | 'sending';

export interface Publishing {
  stage: Stage;
  error: unknown;
  start(): void;
  stopWaiting(): void;
}

/** Publish waits for the network and the uploads, and deletes the draft only once the server's copy matches it. */
export function usePublishing(uploads: DraftUploads): Publishing {
  const { t } = useWords();
  const session = useDraftSession();
  const navigation = useNavigation<ScreenProps<'PostEditor'>['navigation']>();
  const client = useQueryClient();
  const discardDraft = useDiscardDraft(session.draft.groupId);
  const online = useOnline();
  const [{ stage, error }, setState] = useState<{ stage: Stage; error?: unknown }>({ stage: 'idle' });

  /** The writer may have typed on, or even left and opened the draft again, while a request was out. */
  async function latestDraft(): Promise<Draft> {
    return navigation.isFocused() ? session.collect() : ((await session.readStored()) ?? session.draft);
  }

  async function finish({ id: postId, groupId }: Post): Promise<Stage> {
    session.end();
    await discardDraft(session.draft);
    if (!navigation.isFocused()) return 'idle';
    const below = navigation.getState().routes.at(-2);
    const cameFromPost = below?.name === 'Post' && (below.params as { postId: string }).postId === postId;
    if (cameFromPost) navigation.goBack();
    else navigation.replace('Post', { groupId, postId });
    return 'sending';
  }

  async function check(): Promise<Stage> {
    contentOf(await session.collect());
    // The post's id must be on the device before the server hears of it.
    await session.change({});
    return 'waiting';
  }

  async function send(): Promise<Stage> {
    if (uploads.firstFailedId) {
      session.send({ type: 'revealPhoto', mediaId: uploads.firstFailedId, coveredHeight: 0 });
      throw new Fault('photosNotSent');
    }
    const sent = await session.collect();
    const outcome = await sendDraft(session, sent);
    if (!('post' in outcome)) return outcome.result === 'again' ? 'waiting' : 'idle';
    const { result, post } = outcome;
    notePostSaved(client, post);
    if (result === 'compare') {
      navigation.push('Post', { groupId: post.groupId, postId: post.id });
      return 'idle';
    }
    if (result === 'discard') return finish(post);
    const latest = await latestDraft();
    const matches = isEqual([contentOf(latest), latest.look], [contentOf(sent), sent.look]);
    return matches ? finish(post) : 'waiting';
  }

  function fail(fault: unknown): void {
    const fields = (fault instanceof Fault && fault.details.fields) || {};
    if (fields.title) {
      session.send({
        type: 'faultTitle',
        fault: fields.title === 'required' ? t('editor.needsTitle') : describeFieldFault(fields.title),
      });
      setState({ stage: 'idle' });
    } else if (codeOf(fault) === 'photosMissing') {
      uploads.sendAgain(Object.keys(fields));
      setState({ stage: 'waiting' });
    } else setState({ stage: 'idle', error: fault });
  }

  function run(step: () => Promise<Stage>): void {
    setState({ stage: 'sending' });
    step().then((next) => setState({ stage: next }), fail);
  }

  const due = stage === 'waiting' && online && !uploads.pending;
  const sendNow = useEffectEvent(() => run(send));
  useEffect(() => {
    if (due) sendNow();
  }, [due]);

  const mended = codeOf(error) === 'photosNotSent' && !uploads.firstFailedId;
  return {
    stage,
    error: mended ? undefined : error,
    start: () => run(check),
    stopWaiting: () => setState({ stage: 'idle' }),
  };
}
