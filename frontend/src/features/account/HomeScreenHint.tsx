import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsFocused } from '@react-navigation/native';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ask } from '../../components/feedback';
import { IconButton } from '../../components/IconButton';
import { Lantern } from '../../components/Lantern';
import { Row } from '../../components/Row';
import { Footer } from '../../components/Screen';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/device';
import type { InstallMethod } from '../../device/Device';
import { useGroups } from '../../services/groups';

const SHOWN_KEY = 'homeScreenHintShown';

/** True the first time only. */
async function takeTurn(): Promise<boolean> {
  if (await AsyncStorage.getItem(SHOWN_KEY)) return false;
  await AsyncStorage.setItem(SHOWN_KEY, 'true');
  return true;
}

/** Shows once in a browser: when someone who has a group comes back to this screen, and so is between jobs. */
export function HomeScreenHint(): ReactNode {
  const { t } = useTranslation();
  const { webPage } = useDevice();
  const isFocused = useIsFocused();
  const hasGroup = !!useGroups().data?.length;
  const [wasAway, setWasAway] = useState(false);
  const [method, setMethod] = useState<InstallMethod>();
  if (!isFocused && !wasAway) setWasAway(true);

  const isGoodMoment = isFocused && wasAway && hasGroup;
  useEffect(() => {
    const possible = isGoodMoment && webPage?.installMethod();
    if (!possible) return;
    takeTurn().then(
      (isFirst) => isFirst && setMethod(possible),
      () => undefined,
    );
    return () => setMethod(undefined);
  }, [isGoodMoment, webPage]);

  function install(): void {
    setMethod(undefined);
    webPage?.promptInstall();
  }

  if (!method) return null;
  return (
    <Footer role="status" style={styles.hint}>
      <Row gap={12}>
        <Lantern size={44} />
        <View style={styles.words}>
          <Text variant="strong">{t('browser.install.title')}</Text>
          <Text variant="meta">{t(`browser.install.${method}`)}</Text>
        </View>
        <IconButton
          icon={X}
          size={20}
          tone="muted"
          label={t('general.close')}
          onPress={() => setMethod(undefined)}
          style={styles.close}
        />
      </Row>
      {method === 'prompt' && <Button compact label={t('browser.install.action')} onPress={install} />}
    </Footer>
  );
}

const styles = StyleSheet.create({ hint: { gap: 12 }, words: { flex: 1 }, close: { marginHorizontal: -12 } });

/** The same offer in Settings, for whoever let the hint go. */
export function HomeScreenCard(): ReactNode {
  const { t } = useTranslation();
  const { webPage } = useDevice();

  function install(): void {
    const method = webPage?.installMethod();
    if (method === 'prompt') webPage?.promptInstall();
    else if (method)
      void ask({
        title: t('browser.install.title'),
        message: t(`browser.install.${method}`),
        choices: [],
        cancelLabel: t('general.done'),
      });
  }

  if (!webPage?.installMethod()) return null;
  return (
    <SettingsCard>
      <SettingsRow icon={SquarePlus} label={t('browser.install.action')} onPress={install} />
    </SettingsCard>
  );
}
