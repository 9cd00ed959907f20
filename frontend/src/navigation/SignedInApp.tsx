import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { usePalette } from '../contexts/palette';
import { useAccountLanguage } from '../features/account/Startup';
import { WaitingInvite } from '../screens/groups/joining/WaitingInvite';
import { LinkOverApp } from '../screens/signIn/LinkOverApp';
import { NameStep } from '../screens/signIn/NameStep';
import { useMe } from '../services/me';
import { BackgroundWork } from './BackgroundWork';
import { linking } from './linking';
import { RootStack } from './RootStack';

export function SignedInApp(): ReactNode {
  const me = useMe();
  const { isDark, ground, text, accent, hairline } = usePalette();
  const theme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: accent,
      notification: accent,
      background: ground,
      card: ground,
      border: hairline,
      text,
    },
  };

  useAccountLanguage(me.data?.language);

  if (!me.data) {
    return (
      <Screen>
        <Loaded query={me} skeleton={[48, 136, 136, 136]}>
          {() => null}
        </Loaded>
      </Screen>
    );
  }
  return (
    <GestureHandlerRootView>
      {me.data.displayName ? (
        <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
          <RootStack />
          <BackgroundWork />
          <WaitingInvite />
        </NavigationContainer>
      ) : (
        <NameStep />
      )}
      <LinkOverApp user={me.data} />
    </GestureHandlerRootView>
  );
}
