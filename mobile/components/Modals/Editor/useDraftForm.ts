import {zodResolver} from '@hookform/resolvers/zod';
import {
  type AutomationFields,
  automationSchemaFor,
  type ConnectedAccount,
  type Sender,
} from '@replywren/contract';
import {useEffect, useMemo} from 'react';
import {useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import * as z from 'zod/mini';
import {
  type Draft,
  fieldsOf,
  withoutHiddenEdits,
} from '../../../lib/Helpers/draft';
import {useLanguage} from '../../../lib/Hooks/useLanguage';
import {useOnline} from '../../../lib/Hooks/useOnline';
import type {Editing} from './editing';

export type DraftForm = UseFormReturn<Draft, unknown, AutomationFields>;

/** Holds the draft, and checks it by the rules of the account that it is for. */
export const useDraftForm = (
  opened: Draft,
  accounts: ConnectedAccount[],
): {form: DraftForm; editing: Omit<Editing, 'reveal'>} => {
  const language = useLanguage();
  const accountOf = ({accountId}: Draft): ConnectedAccount | undefined =>
    accounts.find(({id}) => id === accountId);
  // Until an account is chosen, Instagram's limits apply: they are the tighter.
  const senderOf = (values: Draft): Sender => ({
    platform: accountOf(values)?.platform ?? 'instagram',
    accountName: accountOf(values)?.name ?? '…',
    language,
  });

  const form: DraftForm = useForm({
    defaultValues: opened,
    shouldFocusError: false,
    reValidateMode: 'onSubmit',
    resolver: (values, context, options) =>
      zodResolver(
        z.pipe(
          z.transform((edited: Draft): unknown =>
            fieldsOf(withoutHiddenEdits(edited, opened)),
          ),
          automationSchemaFor(senderOf(values)),
        ),
      )(values, context, options),
  });
  const {control, setValues, subscribe, trigger} = form;
  const {isSubmitted} = form.formState;
  // Every field has a default, so none is ever missing.
  const draft = useWatch({control}) as Draft;
  const fields = useMemo(() => fieldsOf(draft), [draft]);

  // One field can fix another's problem, so after a Save all are checked again.
  useEffect(
    () =>
      isSubmitted
        ? subscribe({formState: {values: true}, callback: () => trigger()})
        : undefined,
    [isSubmitted, subscribe, trigger],
  );

  return {
    form,
    editing: {
      control,
      draft,
      fields,
      account: accountOf(draft),
      sender: senderOf(draft),
      editable: useOnline(),
      change: changes => setValues(changes, {shouldDirty: true}),
    },
  };
};
