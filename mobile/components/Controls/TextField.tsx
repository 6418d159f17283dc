import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import type {IconName} from '../../styles/icons';
import {
  OPACITY,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
  TYPE,
  useColors,
} from '../../styles/theme';
import {AppText} from './AppText';
import {FieldNote, type FieldNoteProps} from './FieldNote';
import {Icon} from './Icon';

export interface TextFieldProps extends TextInputProps, FieldNoteProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  hideLabel = false,
  icon,
  trailing,
  hint,
  error,
  counter,
  overLimit,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement => {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? colors.primary : colors.edge;
  const edge = error ? colors.danger : restingEdge;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="small" bold color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          {backgroundColor: colors.card, borderColor: edge, outlineColor: edge},
          focused && styles.focused,
          input.editable === false && styles.disabled,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={16} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-disabled={input.editable === false}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {color: colors.text},
            input.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldNote
        hint={hint}
        error={error}
        counter={counter}
        overLimit={overLimit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACE.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  focused: {outlineWidth: 1, outlineStyle: 'solid'},
  disabled: {opacity: OPACITY.disabled},
  icon: {paddingLeft: SPACE.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACE.sm,
    fontSize: TYPE.body.fontSize,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 110, textAlignVertical: 'top'},
});
