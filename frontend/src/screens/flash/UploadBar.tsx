import { flashApi } from '@porchlight/common/contracts/flash';
import type { Group } from '@porchlight/common/contracts/groups';
import { plans } from '@porchlight/common/limits';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { ask, showError } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { pickPhotos } from '../../features/photos/pickPhotos';
import { useSavePhotos } from '../../features/photos/useSavePhotos';
import { openPaywall } from '../../features/premium/openPaywall';
import { call } from '../../services/client/api';
import { useFlashQuota } from '../../services/flash';
import { useMediaAccess } from '../../services/media';
import { countFlashOnItsWay, shareFlash } from '../../services/transfers/flashUploads';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { useOnline } from '../../utils/appState';
import { dateFormats, useDates } from '../../utils/dates';
import { i18n } from '../../utils/i18n';

/** Whether this many photos fit the month. If not, it says why, and offers a free user the upgrade. */
async function fitsQuota(count: number): Promise<boolean> {
  const { used, limit, resetsAt } = await call(flashApi.quota);
  const left = Math.max(limit - used - countFlashOnItsWay(), 0);
  if (count <= left) return true;

  const { t } = i18n;
  const premiumLimit = plans.premium.flashPhotosPerMonth;
  const canUpgrade = limit < premiumLimit;
  const sentences = [
    left ? t('flash.overLimit.picked', { picked: count, left }) : t('errors.flashQuotaSpent', { limit }),
    t('flash.overLimit.resets', { when: dateFormats().when(resetsAt) }),
    canUpgrade && t('flash.overLimit.withPremium', { limit: premiumLimit }),
  ];
  const wantsPremium = await ask({
    title: t('flash.overLimit.title'),
    message: sentences.filter(Boolean).join(' '),
    choices: canUpgrade ? [{ answer: true, label: t('flash.overLimit.upgrade') }] : [],
    cancelLabel: t('general.close'),
  });
  return !!wantsPremium && (await openPaywall('flash')) && fitsQuota(count);
}

/** Both Upload buttons go by it. It lasts only while its box shows, so that nothing is allowed unawares. */
const useAllowsPosts = create(() => false);
const setAllowsPosts = useAllowsPosts.setState;

/** Picks photos and shares them: all of them, or none when they would pass the month's limit. */
function useShareFlash(groupId: string): () => void {
  const access = useMediaAccess();
  const client = useQueryClient();
  const allowsPosts = useAllowsPosts();

  async function pickAndShare(): Promise<void> {
    const unshared = await pickPhotos(access.photos);
    try {
      if (!unshared.length || !(await fitsQuota(unshared.length))) return;
      shareFlash(access, client, groupId, unshared.splice(0), allowsPosts);
    } finally {
      for (const file of unshared) file.release();
    }
  }

  return () => void pickAndShare().catch(showError);
}

interface MeterProps {
  label: string;
  note?: string;
  /** From 0 to 1. */
  share: number;
  action?: { label: string; onPress(): void };
}

function Meter({ label, note, share, action }: MeterProps): ReactNode {
  return (
    <View>
      <Row style={styles.top}>
        <View style={styles.words}>
          <Text variant="meta" tone="text">
            {label}
          </Text>
          {!!note && <Text variant="meta">{note}</Text>}
        </View>
        {action && <Button compact variant="plain" {...action} style={styles.action} />}
      </Row>
      <ProgressBar share={share} label={label} />
    </View>
  );
}

interface BoxProps {
  label: string;
  checked: boolean;
  onPress(): void;
}

export function AllowPostsBox({ label, checked, onPress }: BoxProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.box}>
      <Icon icon={checked ? SquareCheck : Square} size={22} tone={checked ? 'accent' : 'muted'} />
      <Text variant="meta" tone="text" maxFontSizeMultiplier={1.3} style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  groupId: string;
  /** Left out when there is nothing to select. */
  onSelect?(): void;
}

/** The month's quota, or the progress of a save while one runs, over the Upload button. */
export function UploadBar({ groupId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const isOnline = useOnline();
  const quota = useFlashQuota().data;
  const { progress, stop } = useSavePhotos();
  const share = useShareFlash(groupId);
  const allowsPosts = useAllowsPosts();
  const isFocused = useIsFocused();
  useEffect(() => () => setAllowsPosts(false), [groupId, isFocused]);
  const resets =
    quota && t('flash.resets', { day: dates.date(quota.resetsAt), time: dates.time(quota.resetsAt) });
  return (
    <>
      {progress ? (
        <Meter
          label={t('flash.saving', { number: progress.done + 1, total: progress.total })}
          share={progress.done / progress.total}
          action={{ label: t('flash.stop'), onPress: stop }}
        />
      ) : (
        <Meter
          label={
            quota
              ? t(quota.used > quota.limit ? 'flash.quotaPassed' : 'flash.quota', {
                  used: quota.used,
                  limit: quota.limit,
                })
              : t('flash.lifetime')
          }
          note={isOnline ? resets : t('flash.offline')}
          share={quota ? Math.min(quota.used / quota.limit, 1) : 0}
          action={onSelect && { label: t('flash.select'), onPress: onSelect }}
        />
      )}
      <AllowPostsBox
        label={t('flash.allowNext')}
        checked={allowsPosts}
        onPress={() => setAllowsPosts(!allowsPosts)}
      />
      <Button
        icon={isOnline ? ImagePlus : CloudOff}
        label={t('flash.upload')}
        disabled={!isOnline}
        onPress={share}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.xs,
  },
  top: { minHeight: TOUCH_SIZE, marginBottom: 2 },
  words: { flex: 1 },
  action: { marginRight: -space.sm },
});

export function AddFlashButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const share = useShareFlash(group.id);
  return <IconButton icon={Plus} label={t('flash.add')} disabled={!isOnline} onPress={share} />;
}
