import { fieldError } from '@porchlight/common/contracts/errors';
import { truncate } from '@porchlight/common/contracts/fields';
import {
  themeFields,
  themeLimits,
  type Theme,
  type ThemeFields,
  type ThemeScope,
} from '@porchlight/common/contracts/themes';
import { readHex } from '@porchlight/common/rules/palette';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { z } from 'zod';
import { confirm, showToast } from '../../components/feedback';
import { useDiscardGuard } from '../../features/forms/useDiscardGuard';
import { useRecordForm } from '../../features/forms/useRecordForm';
import { openPaywall } from '../../features/premium/openPaywall';
import { handOverTheme, useRoomForTheme } from '../../features/themes/useThemeEditor';
import { useCreateTheme, useDeleteTheme, useUpdateTheme } from '../../services/themes';
import { statusOf } from '../../utils/errors';

/** `hex` is what is typed for the colour in hand, which may be no colour yet. */
const schema = themeFields
  .extend({ hex: z.string().refine(readHex, fieldError('badColour')) })
  .transform(({ hex, ...fields }) => fields);
export type ThemeFormHandle = UseFormReturn<z.input<typeof schema>, unknown, ThemeFields>;

export interface ThemeToEdit {
  scope: ThemeScope;
  /** Left out for a new theme. */
  theme?: Theme;
  start: ThemeFields;
}

interface ThemeEditing {
  form: ThemeFormHandle;
  fields: ThemeFields;
  isNew: boolean;
  isPending: boolean;
  error: unknown;
  save(): void;
  duplicate(): void;
  remove(): void;
}

export function useThemeForm({ scope, theme, start }: ThemeToEdit): ThemeEditing {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCopy, setIsCopy] = useState(false);
  const edited = isCopy ? undefined : theme;
  const create = useCreateTheme().mutateAsync;
  const update = useUpdateTheme().mutateAsync;
  const mayLeave = useRef(false);

  function leave(message: string): void {
    mayLeave.current = true;
    navigation.goBack();
    showToast(message);
  }

  const { form, write, submit } = useRecordForm({
    schema,
    values: { ...start, hex: start.colours.bg },
    edited,
    create: (valid, id) => create({ ...valid, id, scope }),
    update: ({ id }, changes) => update({ ...changes, id }),
    onSaved(saved) {
      handOverTheme(saved);
      leave(t('themes.saved'));
    },
    async onError(error): Promise<void> {
      if (statusOf(error) === 402 && (await openPaywall('themes'))) save();
    },
  });
  const save = useLatestCallback((): void => {
    Keyboard.dismiss();
    submit();
  });
  const { hex, ...fields } = useWatch({ control: form.control }) as z.input<typeof schema>;
  useDiscardGuard(!isEqual(fields, start), mayLeave);
  const findRoom = useRoomForTheme();
  const deleting = useDeleteTheme();
  useEffect(() => handOverTheme, []);

  async function duplicate(): Promise<void> {
    if (!(await findRoom())) return;
    setIsCopy(true);
    const name = t('themes.copyName', { name: fields.name });
    form.setValue('name', truncate(name, themeLimits.nameLength), { shouldDirty: true });
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('themes.delete.title', { name: start.name }),
      message: t(`themes.delete.${scope}`),
      action: t('themes.delete.action'),
      danger: true,
    });
    if (agreed && edited) deleting.mutate(edited.id, { onSuccess: () => leave(t('themes.deleted')) });
  }

  return {
    form,
    fields,
    isNew: !edited,
    isPending: write.isPending || deleting.isPending,
    error: write.error ?? deleting.error,
    save,
    duplicate,
    remove,
  };
}
