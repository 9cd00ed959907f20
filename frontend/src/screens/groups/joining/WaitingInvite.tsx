import TicketX from 'lucide-react-native/icons/ticket-x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { Spinner } from '../../../components/Spinner';
import { useLookUpInvite } from '../../../services/groups';
import { useClearPendingLink, usePendingLink } from '../../../services/stores/pendingLink';
import { describeError, isDeadLink } from '../../../utils/errors';
import { Invitation } from './Invitation';

/** Offers the invite that a link brought, once its user is signed in. */
export function WaitingInvite(): ReactNode {
  const { t } = useTranslation();
  const inviteCode = usePendingLink((pendingLink) =>
    pendingLink.signInToken ? undefined : pendingLink.inviteCode,
  );
  const drop = useClearPendingLink('inviteCode');
  const lookUp = useLookUpInvite();
  const { mutate } = lookUp;
  useEffect(() => {
    if (inviteCode) mutate(inviteCode);
  }, [inviteCode, mutate]);
  const hasLapsed = isDeadLink(lookUp.error);

  return (
    <Sheet
      title={t(hasLapsed ? 'groups.join.lapsed' : 'groups.join.invited')}
      open={!!inviteCode}
      closesOnBackdrop={hasLapsed}
      onClose={drop}
    >
      {lookUp.isSuccess && <Invitation inviteCode={lookUp.variables} group={lookUp.data} onEntered={drop} />}
      {lookUp.isError && (
        <EmptyState
          icon={TicketX}
          text={describeError(lookUp.error, t)}
          action={
            hasLapsed
              ? { label: t('general.done'), onPress: drop }
              : { label: t('general.retry'), onPress: () => mutate(lookUp.variables) }
          }
        />
      )}
      {lookUp.isPending && (
        <View style={styles.waiting}>
          <Spinner />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ waiting: { height: 214, justifyContent: 'center' } });
