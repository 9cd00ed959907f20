import { flashApi } from '@porchlight/common/contracts/flash';
import { plans } from '@porchlight/common/limits';
import { useQueryClient } from '@tanstack/react-query';
import { ask, showFault } from '../../components/feedback';
import { offerPremium } from '../../features/paywall/offerPremium';
import { pickPhotos } from '../../features/photos/pickPhotos';
import { call } from '../../services/api';
import { countFlashOnItsWay, shareFlash } from '../../services/flashUploads';
import { useMediaAccess } from '../../services/media';
import { dateWords } from '../../utils/dates';
import { translator } from '../../utils/language';

/** Whether this many photos fit the month. If not, it says why, and offers a free user the upgrade. */
async function fitsQuota(count: number): Promise<boolean> {
  const { used, limit, resetsAt } = await call(flashApi.quota);
  const left = Math.max(limit - used - countFlashOnItsWay(), 0);
  if (count <= left) return true;

  const { t } = translator;
  const premiumLimit = plans.premium.flashPhotosPerMonth;
  const canUpgrade = limit < premiumLimit;
  const sentences = [
    left ? t('flash.overLimit.picked', { picked: count, left }) : t('errors.flashQuotaSpent', { limit }),
    t('flash.overLimit.resets', { when: dateWords().when(resetsAt) }),
    canUpgrade && t('flash.overLimit.offer', { limit: premiumLimit }),
  ];
  const wantsPremium = await ask({
    title: t('flash.overLimit.title'),
    message: sentences.filter(Boolean).join(' '),
    choices: canUpgrade ? [{ answer: true, label: t('flash.overLimit.upgrade') }] : [],
    cancelLabel: t('general.close'),
  });
  return !!wantsPremium && (await offerPremium('flash')) && fitsQuota(count);
}

/** Picks photos and shares them: all of them, or none when they would pass the month's limit. */
export function useShareFlash(groupId: string): () => void {
  const access = useMediaAccess();
  const client = useQueryClient();

  async function pickAndShare(): Promise<void> {
    const unshared = await pickPhotos(access.photos);
    try {
      if (!unshared.length || !(await fitsQuota(unshared.length))) return;
      shareFlash(access, client, groupId, unshared.splice(0));
    } finally {
      for (const file of unshared) file.release();
    }
  }

  return () => void pickAndShare().catch(showFault);
}
