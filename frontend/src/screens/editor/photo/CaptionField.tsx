import { photoAttrs } from '@porchlight/common/contracts/postBody';
import { useState, type ReactNode } from 'react';
import { TextField } from '../../../components/TextField';
import { useWords } from '../../../contexts/words';
import type { ChosenPhoto } from '../../../device/editor';
import { describeFieldFault } from '../../../utils/faults';
import { useDraftSession } from '../sessionContext';

interface Props {
  photo: ChosenPhoto;
  onFocus(): void;
}

export function CaptionField({ photo, onFocus }: Props): ReactNode {
  const { t } = useWords();
  const { send } = useDraftSession();
  // A phone's page answers a moment late, which would upset typing, so the field leads while it has the focus.
  const [typed, setTyped] = useState<string>();
  const value = typed ?? photo.caption ?? '';
  const fault = photoAttrs.shape.caption.safeParse(value).error?.issues[0]?.message;
  return (
    <TextField
      label={t(value ? 'editor.photo.caption' : 'editor.photo.addCaption')}
      aria-label={t('editor.photo.caption')}
      value={value}
      error={fault && describeFieldFault(fault)}
      enterKeyHint="done"
      onChangeText={(caption) => {
        setTyped(caption);
        send({ type: 'captionPhoto', mediaId: photo.mediaId, caption });
      }}
      onFocus={onFocus}
      onBlur={() => setTyped(undefined)}
    />
  );
}
