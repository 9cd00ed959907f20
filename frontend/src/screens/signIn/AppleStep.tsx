import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { AppleSignIn } from '../../device/Device';
import { useWrite } from '../../services/client/useWrite';
import { signIn } from '../../services/signIn';
import { useCompleteSignIn } from './useCompleteSignIn';

export function AppleStep({ apple }: { apple: AppleSignIn }): ReactNode {
  const { t } = useTranslation();
  const enter = useCompleteSignIn();
  const attempt = useWrite({
    async mutationFn() {
      const identity = await apple.identify();
      if (identity) await enter(await signIn.appleSignIn(identity));
    },
  });
  if (attempt.isPending) return <Button variant="quiet" label={t('signIn.signIn')} loading />;
  return (
    <>
      <apple.Button onPress={() => attempt.mutate()} />
      <InlineError error={attempt.error} />
    </>
  );
}
