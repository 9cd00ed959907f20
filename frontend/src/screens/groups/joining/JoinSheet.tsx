import { zodResolver } from '@hookform/resolvers/zod';
import { invite } from '@porchlight/common/contracts/groups';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import { useLookUpInvite } from '../../../services/groups';
import { describeFault } from '../../../utils/faults';
import { Invitation } from './Invitation';

interface Props {
  open: boolean;
  onClose(): void;
}

export function JoinSheet({ open, onClose }: Props): ReactNode {
  const { t } = useWords();
  const lookUp = useLookUpInvite();
  const form = useForm({ resolver: zodResolver(invite), defaultValues: { inviteCode: '' } });
  const submit = form.handleSubmit(({ inviteCode }) => lookUp.mutate(inviteCode));
  const finish = (): void => {
    form.reset();
    onClose();
  };
  return (
    <Sheet
      title={t('groups.join.withCode')}
      open={open}
      onUp={() => form.setFocus('inviteCode')}
      onClose={onClose}
      onGone={lookUp.reset}
    >
      {lookUp.isSuccess ? (
        <Invitation inviteCode={lookUp.variables} group={lookUp.data} onEntered={finish} />
      ) : (
        <>
          <Text tone="muted">{t('groups.join.hint')}</Text>
          <FormField
            control={form.control}
            name="inviteCode"
            label={t('groups.invite.code')}
            error={lookUp.error ? describeFault(lookUp.error) : undefined}
            glyph={Ticket}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submit()}
          />
          <Button label={t('groups.join.find')} busy={lookUp.isPending} onPress={() => submit()} />
        </>
      )}
    </Sheet>
  );
}
