import type { Author } from '@porchlight/common/contracts/author';
import { newReport, type ReportKind } from '@porchlight/common/contracts/safety';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback';
import { SettingsCard } from '../../components/SettingsCard';
import { SwitchRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { themedStyles } from '../../contexts/palette';
import { sendReport, useBlock } from '../../services/safety';
import { nameOf } from '../../utils/text';
import { useAppForm } from '../forms/useAppForm';

export interface ReportSubject {
  kind: ReportKind;
  id: string;
  author: Author | null;
  quote?: string;
  isAuthorBlocked?: boolean;
}

interface Props {
  subject: ReportSubject;
  open: boolean;
  onClose(): void;
  onBlocked?(): void;
}

function Quote({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text numberOfLines={2} style={styles.quote}>
      {text}
    </Text>
  );
}

export function ReportSheet({ subject, open, onClose, onBlocked }: Props): ReactNode {
  const { kind, id, author, quote, isAuthorBlocked } = subject;
  const { t } = useTranslation();
  const blocking = useBlock();
  const [alsoBlocks, setAlsoBlocks] = useState(false);
  const name = nameOf(author, t);
  const { form, write, submit } = useAppForm({
    schema: newReport,
    values: { kind, id, reason: '' },
    open,
    // It all happens here, since a block takes away the row that this sheet belongs to.
    async send(report) {
      await sendReport(report);
      if (alsoBlocks && author) await blocking.mutateAsync(author.userId);
      onClose();
      setAlsoBlocks(false);
      showToast(t(alsoBlocks ? 'safety.report.sentAndBlocked' : 'safety.report.sent', { name }));
      if (alsoBlocks) onBlocked?.();
    },
  });
  return (
    <Sheet title={t(`safety.report.kinds.${kind}`)} open={open} onClose={onClose}>
      {!!quote && <Quote text={quote} />}
      <Text tone="muted">{t('safety.report.note', { name })}</Text>
      <FormField control={form.control} name="reason" label={t('safety.report.reason')} multiline />
      {author && !isAuthorBlocked && (
        <SettingsCard>
          <SwitchRow
            label={t('safety.report.alsoBlock', { name })}
            detail={t('safety.report.blockDetail')}
            on={alsoBlocks}
            onChange={setAlsoBlocks}
          />
        </SettingsCard>
      )}
      <InlineError error={write.error} />
      <Button label={t('safety.report.send')} loading={write.isPending} onPress={submit} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  quote: { borderLeftWidth: 3, borderLeftColor: palette.accent, paddingLeft: 12 },
}));
