import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal as NativeModal,
  StyleSheet,
  View,
} from 'react-native';
import {Modal} from 'react-native-paper';
import {RADIUS, SPACE, useColors} from '../../styles/theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Takes all the height there is, which a virtualised list needs. */
  tall?: boolean;
  children: ReactNode;
}

/**
 * A card on half-black, shown while it is mounted. It has a native window of
 * its own, because Paper's portal would lie under a full-screen modal on iOS.
 */
export const Overlay = ({
  label,
  onClose,
  tall = false,
  children,
}: OverlayProps): ReactElement => {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('dismiss')}
            style={styles.margins}
            contentContainerStyle={[
              styles.card,
              {backgroundColor: colors.card, borderColor: colors.rule},
              tall && styles.fill,
            ]}>
            {children}
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </NativeModal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  margins: {padding: SPACE.md},
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
