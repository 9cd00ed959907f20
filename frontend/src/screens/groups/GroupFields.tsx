import { coverColours, type NewGroup, type newGroup } from '@porchlight/common/contracts/groups';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../theme/scales';
import { COVER_INK } from './GroupCover';

/** In the order of `coverColours`. */
const colourNames = ['teal', 'violet', 'raspberry', 'green', 'amber', 'blue', 'red', 'olive'] as const;

interface Props {
  control: Control<z.input<typeof newGroup>, unknown, NewGroup>;
  onSubmit(): void;
}

export function GroupFields({ control, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'colour' });
  return (
    <View>
      <FormField
        control={control}
        name="name"
        label={t('groups.name')}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
      <Text variant="caption">{t('groups.coverColour')}</Text>
      <Row wrap role="radiogroup" aria-label={t('groups.coverColour')} style={styles.swatches}>
        {colourNames.map((name, index) => {
          const colour = coverColours[index];
          const chosen = colour === field.value;
          return (
            <Touchable
              key={name}
              role="radio"
              label={t(`groups.colours.${name}`)}
              aria-checked={chosen}
              onPress={() => field.onChange(colour)}
              style={[styles.swatch, { backgroundColor: colour }]}
            >
              {chosen && <Icon icon={Check} colour={COVER_INK} />}
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { rowGap: space.sm, marginVertical: space.sm },
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
