import type { SignedIn } from '@porchlight/common/contracts/signIn';
import { Avatar } from '@porchlight/frontend/src/components/Avatar';
import { InlineError } from '@porchlight/frontend/src/components/Banner';
import { Card } from '@porchlight/frontend/src/components/Card';
import { Row } from '@porchlight/frontend/src/components/Row';
import { Text } from '@porchlight/frontend/src/components/Text';
import { Touchable } from '@porchlight/frontend/src/components/Touchable';
import { call } from '@porchlight/frontend/src/services/client/api';
import { useWrite } from '@porchlight/frontend/src/services/client/useWrite';
import { space } from '@porchlight/frontend/src/theme/scales';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { demoLoginsApi } from '../demoLogins';

export function DemoLogins({ onSignedIn }: { onSignedIn(signedIn: SignedIn): Promise<void> }): ReactNode {
  const accounts = useQuery({ queryKey: ['demoLogins'], queryFn: () => call(demoLoginsApi.list) }).data;
  const login = useWrite({
    mutationFn: (id: string) => call(demoLoginsApi.enter, { params: { id } }).then(onSignedIn),
  });
  if (!accounts?.length) return null;
  return (
    <Card style={styles.card}>
      <Text variant="caption" centred>
        Try the demo as
      </Text>
      <Row wrap gap={0} style={styles.people}>
        {accounts.map(({ id, name }) => (
          <Touchable
            key={id}
            disabled={login.isPending}
            onPress={() => login.mutate(id)}
            style={styles.person}
          >
            <Avatar name={name} size={40} />
            <Text variant="meta" tone="text" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
        ))}
      </Row>
      <InlineError error={login.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginTop: space.sm },
  people: { justifyContent: 'center', rowGap: space.sm },
  person: { width: 51, alignItems: 'center', gap: space.xs },
});
