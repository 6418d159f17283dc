import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Divider, Modal} from 'react-native-paper';
import {SPACE} from '../../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

interface PickerCardProps {
  title: string;
  onClose: () => void;
  /** Fills the screen, for content that does its own scrolling. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export const PickerCard = ({
  title,
  onClose,
  tall = false,
  footer,
  children,
}: PickerCardProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Overlay label={title} onClose={onClose}>
      {card => (
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t('dismiss')}
          contentContainerStyle={[card, tall && styles.tall]}>
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="row"
              numberOfLines={2}
              style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <Divider bold />
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView>{children}</ScrollView>
          )}
          {footer ? (
            <>
              <Divider bold />
              <View style={styles.footer}>{footer}</View>
            </>
          ) : null}
        </Modal>
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  // Not `flex`, which on iOS would stretch only the card's outer layer.
  tall: {height: '100%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
  },
  footer: {gap: SPACE.sm, padding: SPACE.md},
});
