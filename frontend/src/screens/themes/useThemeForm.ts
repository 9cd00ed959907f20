import { zodResolver } from '@hookform/resolvers/zod';
import { fieldFault } from '@porchlight/common/contracts/errors';
import { firstCharacters } from '@porchlight/common/contracts/fields';
import {
  themeFields,
  themeLimits,
  type ThemeFields,
  type ThemeScope,
} from '@porchlight/common/contracts/themes';
import { readHex } from '@porchlight/common/rules/themeColours';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { confirm, showToast } from '../../components/feedback';
import { useWords } from '../../contexts/words';
import { useDiscardGuard } from '../../features/forms/useDiscardGuard';
import { offerPremium } from '../../features/paywall/offerPremium';
import { handOverTheme, useRoomForTheme } from '../../features/themePicker/useThemeEditor';
import { useDeleteTheme, useSaveTheme } from '../../services/themes';
import { statusOf } from '../../utils/faults';

/** `hex` is what is typed for the colour in hand, which may be no colour yet. */
const schema = themeFields.extend({ hex: z.string().refine(readHex, fieldFault('badColour')) });
export type ThemeFormHandle = UseFormReturn<z.infer<typeof schema>>;

export interface ThemeToEdit {
  scope: ThemeScope;
  /** Left out for a new theme. */
  themeId?: string;
  start: ThemeFields;
}

interface ThemeEditing {
  form: ThemeFormHandle;
  fields: ThemeFields;
  guard: ReactNode;
  isNew: boolean;
  busy: boolean;
  error: unknown;
  save(): void;
  duplicate(): void;
  remove(): void;
}

export function useThemeForm({ scope, themeId, start }: ThemeToEdit): ThemeEditing {
  const { t } = useWords();
  const navigation = useNavigation();
  const [target, setTarget] = useState(() => ({ id: themeId ?? randomUUID(), isNew: !themeId }));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...start, hex: start.colours.bg } });
  const { hex, ...fields } = form.watch();
  const [guard, allowLeaving] = useDiscardGuard(!isEqual(fields, start));
  const findRoom = useRoomForTheme();
  const saving = useSaveTheme();
  const deleting = useDeleteTheme();
  useEffect(() => handOverTheme, []);

  function leave(news: string): void {
    allowLeaving();
    navigation.goBack();
    showToast(news);
  }

  function send(valid: ThemeFields): void {
    Keyboard.dismiss();
    saving.mutate(
      { ...target, scope, fields: valid },
      {
        onSuccess(saved) {
          handOverTheme(saved);
          leave(t('themes.saved'));
        },
        async onError(error) {
          if (statusOf(error) === 402 && (await offerPremium('themes'))) send(valid);
        },
      },
    );
  }

  async function duplicate(): Promise<void> {
    if (!(await findRoom())) return;
    setTarget({ id: randomUUID(), isNew: true });
    const name = t('themes.copyName', { name: fields.name });
    form.setValue('name', firstCharacters(name, themeLimits.nameLength));
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('themes.delete.title', { name: start.name }),
      message: t(`themes.delete.${scope}`),
      action: t('themes.delete.action'),
      danger: true,
    });
    if (agreed) deleting.mutate(target.id, { onSuccess: () => leave(t('themes.deleted')) });
  }

  return {
    form,
    fields,
    guard,
    isNew: target.isNew,
    busy: saving.isPending || deleting.isPending,
    error: saving.error ?? deleting.error,
    save: form.handleSubmit(({ hex, ...valid }) => send(valid)),
    duplicate,
    remove,
  };
}
