import {isWithin, LIMITS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {WordList} from '../../../lib/Helpers/draft';
import {takeFinishedWords, type WordEntry} from '../../../lib/Helpers/words';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Chip} from '../../Controls/Chip';
import {ChipRow} from '../../Controls/ChipRow';
import {IconButton} from '../../Controls/IconButton';
import {CountedField} from './CountedField';
import {useDraftField, useEditing} from './editing';

interface WordsFieldProps {
  list: WordList;
}

export const WordsField = ({list}: WordsFieldProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, fields, editable, change} = useEditing();
  const {field, error} = useDraftField(list);
  const label = t(`${list}.label`);
  const words = draft[list];
  const typed = draft.typed[list];
  const optional = list === 'triggerWords' && draft.anyComment;

  const enter = (entry: WordEntry): void =>
    change({[list]: entry.words, typed: {...draft.typed, [list]: entry.typed}});
  const addTyped = (): void => enter({words: fields[list], typed: ''});

  return (
    <View style={styles.field}>
      <AppText variant="small" bold color="textSecondary" aria-hidden>
        {label}
      </AppText>
      {words.length > 0 && (
        <ChipRow>
          {words.map(word => (
            <Chip
              key={word}
              selected
              label={word}
              icon={isWithin(word, LIMITS.word) ? undefined : 'warning'}
              trailingIcon="close"
              accessibilityLabel={t('words.remove', {word})}
              disabled={!editable}
              onPress={() =>
                enter({words: words.filter(other => other !== word), typed})
              }
            />
          ))}
        </ChipRow>
      )}
      <CountedField
        ref={field.ref}
        hideLabel
        label={label}
        placeholder={t(
          words.length > 0 ? 'words.another' : `${list}.placeholder`,
        )}
        hint={t(optional ? 'triggerWords.optional' : `${list}.hint`)}
        error={error}
        usage={{used: fields[list].length, limit: LIMITS[list]}}
        value={typed}
        onChangeText={text => enter(takeFinishedWords({words, typed: text}))}
        onSubmitEditing={addTyped}
        submitBehavior={typed ? 'submit' : 'blurAndSubmit'}
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          typed !== '' && (
            <IconButton
              icon="plus"
              label={t('words.add', {word: typed})}
              disabled={!editable}
              onPress={addTyped}
            />
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACE.xs},
});
