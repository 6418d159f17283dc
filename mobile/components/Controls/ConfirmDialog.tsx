import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useErrorText} from '../../lib/Hooks/useErrorText';
import {SPACE} from '../../styles/theme';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button, type ButtonProps} from './Button';
import {Overlay} from './Overlay';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** Why the last attempt failed. A toast would be hidden behind the dialog. */
  error?: Error | null;
  children?: ReactNode;
}

export const ConfirmDialog = ({
  title,
  text,
  confirm,
  cancelLabel,
  onCancel,
  error,
  children,
}: ConfirmDialogProps): ReactElement => {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return (
    <Overlay label={title} onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="row">
          {title}
        </AppText>
        <AppText color="textSecondary">{text}</AppText>
        {children}
        {error && <Banner tint="danger" text={errorText(error)} />}
        <View style={styles.actions}>
          <Button
            kind="text"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
          />
          <Button {...confirm} style={styles.confirm} />
        </View>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACE.md, padding: SPACE.lg},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
  },
  confirm: {flexShrink: 1},
});
