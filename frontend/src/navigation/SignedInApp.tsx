import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { usePalette } from '../contexts/palette';
import { WaitingInvite } from '../screens/groups/joining/WaitingInvite';
import { LinkOverApp } from '../screens/signIn/LinkOverApp';
import { NameStep } from '../screens/signIn/NameStep';
import { useMe } from '../services/me';
import { speak } from '../utils/language';
import { useOnline } from '../utils/online';
import { BackgroundWork } from './BackgroundWork';
import { linking } from './linking';
import { RootStack } from './RootStack';

export function SignedInApp(): ReactNode {
  const me = useMe();
  const { isDark, ground, text, accent, hairline } = usePalette();
  const theme = useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: accent,
        notification: accent,
        background: ground,
        card: ground,
        border: hairline,
        text,
      },
    }),
    [isDark, ground, text, accent, hairline],
  );

  const language = me.data?.language;
  const online = useOnline();
  useEffect(() => {
    // A browser fetches the catalogue, so a failure waits for the connection.
    if (language) speak(language).catch(() => undefined);
  }, [language, online]);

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
    <>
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
    </>
  );
}
