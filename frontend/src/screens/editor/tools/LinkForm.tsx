import { zodResolver } from '@hookform/resolvers/zod';
import { line } from '@porchlight/common/contracts/fields';
import { bodyLimits } from '@porchlight/common/contracts/postBody';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { useWords } from '../../../contexts/words';
import { useOnceSheetIsUp } from '../useOnceSheetIsUp';
import { linkAddress } from './linkAddress';
import { useDraftSession } from '../sessionContext';

const linkFields = z.object({ href: linkAddress, text: line(0, bodyLimits.address) });

export interface LinkChoice {
  href: string | null;
  text?: string;
}

export function LinkForm({ onDone }: { onDone(choice: LinkChoice): void }): ReactNode {
  const { t } = useWords();
  const [{ link, hasSelectedText }] = useState(useDraftSession().store.getState().caret);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(linkFields),
    defaultValues: { href: link ?? '', text: '' },
  });
  useOnceSheetIsUp(() => getValues('href') || setFocus('href'));
  const submit = (): void => void handleSubmit((choice) => onDone(choice))();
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
        <Button look="quiet" label={t('editor.link.remove')} onPress={() => onDone({ href: null })} />
      )}
    </>
  );
}
