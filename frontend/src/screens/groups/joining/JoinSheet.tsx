import { invite } from '@porchlight/common/contracts/groups';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { FormField } from '../../../components/TextField';
import { useAppForm } from '../../../features/forms/useAppForm';
import { useLookUpInvite } from '../../../services/groups';
import { describeError } from '../../../utils/errors';
import { Invitation } from './Invitation';

interface Props {
  open: boolean;
  onClose(): void;
}

export function JoinSheet({ open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: find } = useLookUpInvite();
  const {
    form,
    write: lookUp,
    submit,
  } = useAppForm({
    schema: invite,
    values: { inviteCode: '' },
    open,
    send: ({ inviteCode }) => find(inviteCode),
  });
  const finish = (): void => {
    form.reset(undefined, { keepDirtyValues: false });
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
        <Invitation inviteCode={lookUp.variables.inviteCode} group={lookUp.data} onEntered={finish} />
      ) : (
        <>
          <Text tone="muted">{t('groups.join.hint')}</Text>
          <FormField
            control={form.control}
            name="inviteCode"
            label={t('groups.invite.code')}
            error={lookUp.error ? describeError(lookUp.error, t) : undefined}
            icon={Ticket}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <Button label={t('groups.join.find')} loading={lookUp.isPending} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
