import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { useWords } from '../../contexts/words';
import type { AppleSignIn } from '../../device/appleSignIn';
import { signIn } from '../../services/signIn';
import { useWrite } from '../../services/useWrite';
import { useEnter } from './useEnter';

export function AppleStep({ apple }: { apple: AppleSignIn }): ReactNode {
  const { t } = useWords();
  const enter = useEnter();
  const attempt = useWrite({
    async mutationFn() {
      const identity = await apple.identify();
      if (identity) await enter(await signIn.appleSignIn(identity));
    },
  });
  if (attempt.isPending) return <Button look="quiet" label={t('signIn.signIn')} busy />;
  return (
    <>
      <apple.Button onPress={() => attempt.mutate()} />
      <InlineError error={attempt.error} />
    </>
  );
}
