import TicketX from 'lucide-react-native/icons/ticket-x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { Spinner } from '../../../components/Spinner';
import { useWords } from '../../../contexts/words';
import { useArrival, useDropArrival } from '../../../services/arrival';
import { useLookUpInvite } from '../../../services/groups';
import { describeFault, statusOf } from '../../../utils/faults';
import { Invitation } from './Invitation';

/** Offers the invite that a link brought, once its user is signed in. */
export function WaitingInvite(): ReactNode {
  const { t } = useWords();
  const inviteCode = useArrival((arrival) => (arrival.signInToken ? undefined : arrival.inviteCode));
  const drop = useDropArrival('inviteCode');
  const lookUp = useLookUpInvite();
  const { mutate } = lookUp;
  useEffect(() => {
    if (inviteCode) mutate(inviteCode);
  }, [inviteCode, mutate]);
  const hasLapsed = [400, 404].includes(statusOf(lookUp.error));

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
          glyph={TicketX}
          text={describeFault(lookUp.error)}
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
