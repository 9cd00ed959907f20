import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Lantern } from '../../components/Lantern';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { space } from '../../theme/scales';

export function Colophon(): ReactNode {
  const { t } = useWords();
  return (
    <View style={styles.colophon}>
      <Lantern size={36} />
      <Text kind="meta">
        {t('general.appName')} {Constants.expoConfig?.version}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ colophon: { alignItems: 'center', gap: space.xs } });
