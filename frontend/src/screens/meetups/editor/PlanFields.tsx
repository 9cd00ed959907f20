import { pollLimits } from '@porchlight/common/contracts/polls';
import { randomUUID } from 'expo-crypto';
import { useRef, type ReactNode } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { showToast } from '../../../components/feedback';
import { Footer } from '../../../components/Footer';
import { FormField } from '../../../components/FormField';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { useWords } from '../../../contexts/words';
import { DayPicker } from '../../../features/monthGrid/DayPicker';
import { space } from '../../../theme/scales';
import { dayOf } from '../../../utils/dates';
import { useToday } from '../../../utils/days';
import { DeadlineFields } from './DeadlineFields';
import { OfferList } from './OfferList';
import { optionOf, type Offer, type Plan, type Setting } from './plan';
import { SettingFields } from './SettingFields';
import { usePlanForm, type PlanSource } from './usePlanForm';

export function PlanFields(source: PlanSource): ReactNode {
  const { t } = useWords();
  const today = useToday();
  const scroller = useRef<ScrollView>(null);
  const optionsTop = useRef(0);
  const {
    form: { control, formState },
    plan,
    guard,
    existing,
    write,
    submit,
  } = usePlanForm(source, showFirst);
  const setOffers = useController({ control, name: 'options' }).field.onChange;
  const setUsual = useController({ control, name: 'usual' }).field.onChange;
  const setDeadline = useController({ control, name: 'deadline' }).field.onChange;
  const { options: offers, usual } = plan;
  const changeUsual = useLatestCallback((changes: Partial<Setting>) => setUsual({ ...usual, ...changes }));
  const lacksDays = formState.isSubmitted && existing.length + offers.length === 0;

  function addOffer(offer: Omit<Offer, 'id'>): string | undefined {
    if (existing.length + offers.length >= pollLimits.options)
      return void showToast(t('errors.pollFull', { limit: pollLimits.options }));
    const added = { ...offer, id: randomUUID() };
    setOffers([
      ...offers.filter(({ day }) => day <= added.day),
      added,
      ...offers.filter(({ day }) => day > added.day),
    ]);
    return added.id;
  }

  function toggleDay(day: string): void {
    const others = offers.filter((offer) => offer.day !== day);
    if (others.length < offers.length) setOffers(others);
    else addOffer({ day });
  }

  function showFirst(faults: FieldErrors<Plan>): void {
    if (faults.title || (faults.options && offers.length === 0)) scroller.current?.scrollTo({ y: 0 });
    else if (faults.options) scroller.current?.scrollTo({ y: optionsTop.current });
    else scroller.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormField
          control={control}
          name="title"
          label={t('meetups.editor.title')}
          placeholder={t('meetups.editor.titleHint')}
          returnKeyType="done"
        />
        <View style={styles.days}>
          <Caption>{t('meetups.editor.days')}</Caption>
          <Text role={lacksDays ? 'alert' : undefined} kind="meta" tone={lacksDays ? 'danger' : 'muted'}>
            {t(lacksDays ? 'errors.noDayPicked' : 'meetups.editor.daysHint')}
          </Text>
          <DayPicker
            chosen={offers.map(({ day }) => day)}
            earliest={today}
            openAt={existing.map(({ start }) => dayOf(start)).find((day) => day >= today)}
            onToggle={toggleDay}
          />
        </View>
        <Caption>{t('meetups.editor.timeAndPlace')}</Caption>
        <SettingFields setting={usual} onChange={changeUsual} />
        <View
          onLayout={({ nativeEvent }) => (optionsTop.current = nativeEvent.layout.y)}
          style={styles.options}
        >
          <OfferList
            existing={existing}
            offers={offers}
            usual={usual}
            onChange={setOffers}
            onAdd={addOffer}
          />
        </View>
        <DeadlineFields
          deadline={plan.deadline}
          starts={[...existing, ...offers.map((offer) => optionOf(offer, usual))].map(({ start }) => start)}
          fault={formState.errors.deadline?.message}
          onChange={setDeadline}
        />
      </ScrollView>
      <Footer style={styles.foot}>
        <InlineError error={write.error} />
        <Button
          label={t(source.edited ? 'general.save' : 'meetups.editor.start')}
          busy={write.isPending}
          onPress={submit}
        />
      </Footer>
      {guard}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
  days: { marginBottom: space.sm },
  options: { gap: space.sm, marginBottom: space.sm },
  foot: { gap: space.sm },
});
