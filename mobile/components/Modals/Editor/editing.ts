import {
  type AutomationFields,
  type ConnectedAccount,
  LIMITS,
  type Sender,
} from '@replywren/contract';
import {createContext} from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPathByValue,
  type RefCallBack,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Draft} from '../../../lib/Helpers/draft';
import {type CheckedField, problemIn} from '../../../lib/Helpers/draftProblems';
import {useProvided} from '../../../lib/Hooks/useProvided';

/** What every section of the editor works on. */
export interface Editing {
  control: Control<Draft, unknown, AutomationFields>;
  draft: Draft;
  /** What the draft would save as it stands. */
  fields: AutomationFields;
  account: ConnectedAccount | undefined;
  sender: Sender;
  editable: boolean;
  change(changes: Partial<Draft>): void;
  /** Brings a field into view, opening "More options" if it is there. */
  reveal(field: CheckedField): void;
}

interface DraftField<Name extends CheckedField> {
  field: ControllerRenderProps<Draft, Name>;
  error: string | undefined;
}

type TextName = CheckedField & FieldPathByValue<Draft, string | null>;

export interface DraftText {
  ref: RefCallBack | undefined;
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export const EditingContext = createContext<Editing | null>(null);

export const useEditing = (): Editing => useProvided(EditingContext);

/** A field, and its problem in its own words where it has any. */
export const useDraftField = <Name extends CheckedField>(
  name: Name,
): DraftField<Name> => {
  const {t} = useTranslation('editor');
  const {control} = useEditing();
  const {field, fieldState} = useController({control, name});
  const problem = problemIn(fieldState.error);
  const error =
    problem &&
    t(`problemsOf.${name}.${problem}`, {
      defaultValue: t(`problems.${problem}`),
      wordLimit: LIMITS.word,
    });
  return {field, error};
};

/** The props that tie a text box to one of the draft's texts. */
export const useDraftText = (name: TextName): DraftText => {
  const {field, error} = useDraftField(name);
  // An emptied box must equal an untouched one, or closing would ask to discard.
  const blank = name === 'message' ? '' : null;
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: text => field.onChange(text || blank),
    error,
  };
};
