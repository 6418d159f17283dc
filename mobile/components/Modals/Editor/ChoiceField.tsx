import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../Controls/AppText';
import {ChipRow} from '../../Controls/ChipRow';
import {FieldNote, type FieldNoteProps} from '../../Controls/FieldNote';

interface ChoiceFieldProps extends FieldNoteProps {
  label: string;
  /** Chips with the role `radio`. */
  children: ReactNode;
}

export const ChoiceField = ({
  label,
  children,
  ...note
}: ChoiceFieldProps): ReactElement => (
  <View>
    <AppText variant="small" bold color="textSecondary">
      {label}
    </AppText>
    <ChipRow role="radiogroup" aria-label={label}>
      {children}
    </ChipRow>
    <FieldNote {...note} />
  </View>
);
