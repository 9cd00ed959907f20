import { fieldError } from '@porchlight/common/contracts/errors';
import { line } from '@porchlight/common/contracts/fields';
import { bodyLimits, isLinkAddress } from '@porchlight/common/contracts/postBody';
import { find } from 'linkifyjs';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FormField } from '../../components/TextField';
import { useAppForm } from '../../features/forms/useAppForm';
import { useDraftSession, useOnceSheetIsUp } from './sessionContext';

function withScheme(typed: string): string {
  const [found] = find(typed, { defaultProtocol: 'https' });
  return found?.value === typed ? found.href : typed;
}

/** Takes an address as people type it: "example.com" and "mo@example.com" too. */
const linkAddress = z.string().trim().overwrite(withScheme).refine(isLinkAddress, fieldError('badLink'));

const linkFields = z.object({ href: linkAddress, text: line(0, bodyLimits.address) });

interface LinkChoice {
  href: string | null;
  text?: string;
}

function LinkForm({ open, onDone }: { open: boolean; onDone(choice: LinkChoice): void }): ReactNode {
  const { t } = useTranslation();
  const [{ link, hasSelectedText }] = useState(useDraftSession().store.getState().caret);
  const {
    form: { control, getValues, setFocus },
    submit,
  } = useAppForm({
    schema: linkFields,
    values: { href: link ?? '', text: '' },
    open,
    send: async (choice) => onDone(choice),
  });
  useOnceSheetIsUp(() => getValues('href') || setFocus('href'));
  return (
    <>
      <View>
        <FormField
          control={control}
          name="href"
          label={t('editor.link.address')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        {!link && !hasSelectedText && (
          <FormField control={control} name="text" label={t('editor.link.text')} onSubmitEditing={submit} />
        )}
      </View>
      <Button label={t('editor.link.save')} onPress={submit} />
      {!!link && (
        <Button variant="quiet" label={t('editor.link.remove')} onPress={() => onDone({ href: null })} />
      )}
    </>
  );
}

interface Props {
  open: boolean;
  onClose(): void;
}

export function LinkSheet({ open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { send } = useDraftSession();
  const chosen = useRef<LinkChoice>(undefined);

  function choose(choice: LinkChoice): void {
    chosen.current = choice;
    onClose();
  }

  // The page can take the focus back only once the sheet has let go of it.
  const [due, setDue] = useState<LinkChoice>();
  useEffect(() => {
    if (due) send({ type: 'setLink', ...due });
  }, [send, due]);

  return (
    <Sheet open={open} onClose={onClose} onGone={() => setDue(chosen.current)} title={t('editor.tools.link')}>
      <LinkForm open={open} onDone={choose} />
    </Sheet>
  );
}
