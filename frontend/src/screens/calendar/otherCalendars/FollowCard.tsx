import { newFollow } from '@porchlight/common/contracts/follows';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { showToast } from '../../../components/feedback';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { FormField } from '../../../components/TextField';
import { useAppForm } from '../../../features/forms/useAppForm';
import { useFollowCalendar } from '../../../services/follows';
import { space } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';

const services = ['Google', 'iCloud', 'Outlook'] as const;
const serviceOptions = services.map((value) => ({ value, label: value }));
const schema = newFollow.omit({ zone: true });

function AddressSteps(): ReactNode {
  const { t } = useTranslation();
  const [service, setService] = useState<(typeof services)[number]>('Google');
  return (
    <View style={styles.steps}>
      <Segmented
        as="radio"
        label={t('follows.service')}
        options={serviceOptions}
        value={service}
        onChange={(value) => setService(value)}
      />
      {(['open', 'copy'] as const).map((step, index) => (
        <Row key={step} style={styles.step}>
          <Text variant="strong" tone="accent">
            {index + 1}
          </Text>
          <Text style={styles.words}>{t(`follows.steps.${service}.${step}`)}</Text>
        </Row>
      ))}
    </View>
  );
}

function FollowSheet({ open, onClose }: { open: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { form, write, submit } = useAppForm({
    schema,
    values: { url: '', name: '' },
    open,
    send: useFollowCalendar().mutateAsync,
    onSuccess({ name }) {
      onClose();
      showToast(t('follows.added', { name }));
    },
  });
  return (
    <Sheet title={t('follows.heading')} open={open} onClose={onClose}>
      <AddressSteps />
      <View>
        <FormField
          control={form.control}
          name="url"
          label={t('follows.address')}
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FormField
          control={form.control}
          name="name"
          label={t('follows.name')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Text variant="meta">{t('follows.secret')}</Text>
      </View>
      <InlineError error={write.error} />
      <Button label={t('follows.action')} loading={write.isPending} onPress={submit} />
    </Sheet>
  );
}

export function FollowCard(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="strong">
        {t('follows.heading')}
      </Text>
      <Text variant="meta">{t(online ? 'follows.help' : 'follows.offline')}</Text>
      <Button
        icon={Link}
        label={t('follows.add')}
        disabled={!online}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <FollowSheet open={open} onClose={() => setOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  button: { marginTop: space.sm },
  steps: { gap: 12, marginBottom: space.sm },
  step: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
