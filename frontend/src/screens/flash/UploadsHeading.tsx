import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { useUploads } from '../../services/uploads';
import { space } from '../../theme/scales';
import { describeFault } from '../../utils/faults';
import { useOnline } from '../../utils/online';

export function UploadsHeading({ mediaIds }: { mediaIds: string[] }): ReactNode {
  const { t } = useWords();
  const isOnline = useOnline();
  const faults = useUploads(useShallow((uploads) => mediaIds.flatMap((id) => uploads[id]?.fault ?? [])));
  const count = mediaIds.length - faults.length;
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} kind="strong">
        {count
          ? t(isOnline ? 'flash.uploads.sending' : 'flash.uploads.waiting', { count })
          : t('flash.uploads.failed', { count: faults.length })}
      </Text>
      {[...new Set(faults.map(describeFault))].map((reason) => (
        <Banner key={reason} glyph={TriangleAlert} tone="danger" text={reason} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.sm, paddingTop: 12, paddingBottom: 10 } });
