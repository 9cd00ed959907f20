import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/palette';
import { radius } from '../../theme/scales';
import { AppError } from '../../utils/errors';
import type { AppleSignIn } from '../Device';

function Button({ onPress }: { onPress(): void }): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[usePalette().isDark ? 'WHITE' : 'BLACK']}
      cornerRadius={radius.sm}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const identify: AppleSignIn['identify'] = async () => {
  const nonce = randomUUID();
  try {
    const {
      identityToken: idToken,
      authorizationCode,
      fullName,
    } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (idToken)
      return {
        idToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
        name: fullName?.givenName ?? undefined,
      };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
  }
  throw new AppError('appleRefused');
};

export const phoneAppleSignIn: AppleSignIn | undefined =
  Platform.OS === 'ios' ? { Button, identify } : undefined;

const styles = StyleSheet.create({ button: { height: 48 } });
