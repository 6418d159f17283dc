import {type Placeholder, PLACEHOLDERS} from '@replywren/contract';
import {type ReactElement, useImperativeHandle, useRef, useState} from 'react';
import {type TextInput, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {insertWord, type Selection} from '../../../lib/Helpers/insertion';
import type {TextUsage} from '../../../lib/Helpers/textUsage';
import {Chip} from '../../Controls/Chip';
import {CountedField} from './CountedField';
import {type DraftText, useEditing} from './editing';
import {Shortcuts} from './Shortcuts';

interface WordingFieldProps extends DraftText {
  label: string;
  usage: TextUsage;
  placeholder?: string;
  hint?: string;
  /** Shown under the box in place of the placeholders. */
  shortcuts?: ReactElement;
}

/** A text that a commenter will read, with placeholders to insert at the caret. */
export const WordingField = ({
  ref,
  shortcuts,
  ...field
}: WordingFieldProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {editable} = useEditing();
  const input = useRef<TextInput>(null);
  const selection = useRef<Selection>(null);
  // Set only just after an insertion: a controlled caret fights with typing.
  const [caret, setCaret] = useState<Selection>();
  useImperativeHandle(ref, () => input.current);

  const insert = (placeholder: Placeholder): void => {
    const end = field.value.length;
    const inserted = insertWord(
      field.value,
      selection.current ?? {start: end, end},
      `{${placeholder}}`,
    );
    input.current?.focus();
    field.onChangeText(inserted.text);
    selection.current = {start: inserted.caret, end: inserted.caret};
    setCaret(selection.current);
  };

  return (
    <View>
      <CountedField
        {...field}
        ref={input}
        multiline
        // The form then scrolls in its place, keeping the caret above the keyboard.
        scrollEnabled={false}
        selection={caret}
        onSelectionChange={({nativeEvent}) => {
          selection.current = nativeEvent.selection;
          setCaret(undefined);
        }}
      />
      {shortcuts ?? (
        <Shortcuts label={t('placeholders.label')}>
          {PLACEHOLDERS.map(placeholder => (
            <Chip
              key={placeholder}
              label={t(`placeholders.${placeholder}`)}
              accessibilityLabel={t('placeholders.insert', {
                placeholder: t(`placeholders.${placeholder}`),
              })}
              disabled={!editable}
              onPress={() => insert(placeholder)}
            />
          ))}
        </Shortcuts>
      )}
    </View>
  );
};
