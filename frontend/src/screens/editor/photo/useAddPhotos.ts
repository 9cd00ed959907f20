import { bodyLimits, photosOf } from '@porchlight/common/contracts/postBody';
import { limits } from '@porchlight/common/limits';
import { showFault } from '../../../components/feedback';
import { useDraftPhotos } from '../../../features/photos/useDraftPhotos';
import { Fault } from '../../../utils/faults';
import { useDraftSession } from '../sessionContext';

export function useAddPhotos(): () => void {
  const session = useDraftSession();
  const draftPhotos = useDraftPhotos(session.draft.groupId);

  async function addPhotos(): Promise<void> {
    // A phone may end the app while its picker is open, so the draft is saved first.
    session.send({ type: 'report' });
    const room = bodyLimits.photos - photosOf(session.draft.body).length;
    if (room <= 0) throw new Fault('postTooManyPhotos', 400, { limit: bodyLimits.photos });
    const photos = await draftPhotos.pick(Math.min(room, limits.photosPerPick));
    if (!photos[0]) return;
    const unsent = Object.fromEntries(photos.map(({ mediaId }) => [mediaId, 'unsent' as const]));
    void session.change({ copies: { ...session.draft.copies, ...unsent } });
    session.send({ type: 'addPhotos', photos });
    session.send({ type: 'revealPhoto', mediaId: photos[0].mediaId, coveredHeight: 0 });
    session.send({ type: 'report' });
  }

  return () => void addPhotos().catch(showFault);
}
