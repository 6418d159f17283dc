import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles/theme';
import {AppText} from './AppText';

export interface FieldNoteProps {
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Such as "120 / 1,000". */
  counter?: string;
  overLimit?: boolean;
}

/** The line under a field. */
export const FieldNote = ({
  hint,
  error,
  counter,
  overLimit = false,
}: FieldNoteProps): ReactElement | null =>
  error || hint || counter ? (
    <View style={styles.line}>
      <AppText
        variant="small"
        color={error ? 'danger' : 'muted'}
        role={error ? 'alert' : undefined}
        style={styles.note}>
        {error || hint}
      </AppText>
      {counter ? (
        <AppText
          variant="small"
          color={overLimit ? 'danger' : 'muted'}
          bold={overLimit}>
          {counter}
        </AppText>
      ) : null}
    </View>
  ) : null;

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: SPACE.sm},
  note: {flex: 1},
});
