import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Dialog} from 'react-native-paper';
import {useErrorText} from '../../lib/Hooks/useErrorText';
import {SPACE, TYPE} from '../../styles/theme';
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
      {card => (
        <Dialog visible onDismiss={onCancel} style={card}>
          {/* All of it scrolls, so that it fits over a keyboard with large text. */}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}>
            <Dialog.Title style={styles.title}>{title}</Dialog.Title>
            <Dialog.Content style={[styles.part, styles.content]}>
              <AppText color="textSecondary">{text}</AppText>
              {children}
              {error && <Banner tint="danger" text={errorText(error)} />}
            </Dialog.Content>
            <Dialog.Actions style={[styles.part, styles.actions]}>
              <Button
                kind="text"
                label={cancelLabel ?? t('cancel')}
                onPress={onCancel}
                style={styles.action}
              />
              <Button {...confirm} style={styles.action} />
            </Dialog.Actions>
          </ScrollView>
        </Dialog>
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scroller: {marginTop: 0},
  title: {
    ...TYPE.row,
    fontFamily: 'System',
    marginTop: SPACE.lg,
    marginBottom: SPACE.md,
    marginHorizontal: SPACE.lg,
  },
  part: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg},
  content: {gap: SPACE.md},
  actions: {flexWrap: 'wrap', gap: SPACE.sm},
  action: {flexShrink: 1, marginRight: 0},
});
