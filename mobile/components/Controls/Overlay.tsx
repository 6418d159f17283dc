import {type ReactElement, useEffect} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {RADIUS, SPACE, useColors} from '../../styles/theme';

const MAX_WIDTH = 480;

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** A dialog or modal of Paper's, given the look of its card. */
  children: (card: StyleProp<ViewStyle>) => ReactElement;
}

/**
 * A native window over the app, shown while it is mounted. Paper's portal would
 * lie under a full-screen modal on iOS.
 */
export const Overlay = ({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement => {
  const colors = useColors();
  // A keyboard that is already up would cover the card: only new ones are avoided.
  useEffect(() => Keyboard.dismiss(), []);
  const card = {
    // Not `maxWidth`: on iOS, Paper gives that to only one of a card's two layers.
    width: Math.min(useWindowDimensions().width - 2 * SPACE.md, MAX_WIDTH),
    backgroundColor: colors.card,
    borderColor: colors.rule,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children([styles.card, card])}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  card: {
    alignSelf: 'center',
    flexShrink: 1,
    maxHeight: '100%',
    marginHorizontal: 0,
    marginVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
