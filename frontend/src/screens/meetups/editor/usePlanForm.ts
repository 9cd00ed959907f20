import { zodResolver } from '@hookform/resolvers/zod';
import type { Poll } from '@porchlight/common/contracts/polls';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../../../features/forms/useDiscardGuard';
import { useCreatePoll, useUpdatePoll } from '../../../services/polls';
import { planFrom, planSchema, type Plan, type Proposal } from './plan';

export interface PlanSource {
  groupId: string;
  /** The poll being changed. */
  edited?: Poll;
  /** An old poll that a new one starts from. */
  model?: Poll;
}

interface PlanForm {
  form: UseFormReturn<Plan, unknown, Proposal>;
  plan: Plan;
  guard: ReactNode;
  saving: { isPending: boolean; error: unknown };
  save(onFaults: (faults: FieldErrors<Plan>) => void): void;
}

export function usePlanForm({ groupId, edited, model }: PlanSource): PlanForm {
  const navigation = useNavigation();
  const [pollId] = useState(() => edited?.id ?? randomUUID());
  const [initial] = useState(() => planFrom(edited ?? model, edited?.deadline));
  const form = useForm<Plan, unknown, Proposal>({
    defaultValues: initial,
    resolver: zodResolver(planSchema(edited)),
  });
  const plan = form.watch();
  const [guard, allowLeaving] = useDiscardGuard(!isEqual(plan, initial));
  const creating = useCreatePoll();
  const updating = useUpdatePoll(pollId);

  function onSuccess(): void {
    allowLeaving();
    navigation.dispatch(StackActions[edited ? 'popTo' : 'replace']('Poll', { groupId, pollId }));
  }

  function submit({ title, options, deadline }: Proposal): void {
    if (!edited) return creating.mutate({ id: pollId, groupId, title, options, deadline }, { onSuccess });
    // Only what was changed here is sent, so that someone else's edit is not undone.
    const changes = {
      title: title === initial.title ? undefined : title,
      deadline: isEqual(plan.deadline, initial.deadline) ? undefined : deadline,
      addOptions: options,
    };
    updating.mutate(changes, { onSuccess });
  }

  return {
    form,
    plan,
    guard,
    saving: edited ? updating : creating,
    save: (onFaults) => void form.handleSubmit(submit, onFaults)(),
  };
}
