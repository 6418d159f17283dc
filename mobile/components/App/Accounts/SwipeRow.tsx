import {type ReactElement, type ReactNode, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {RADIUS, SPACE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';

/** How far left a row must be dragged for letting go to count. */
const REACH = 90;
const SLOP = 10;

interface SwipeRowProps {
  /** Uncovered as the row slides. */
  label: string;
  enabled: boolean;
  onSwipe: () => void;
  children: ReactNode;
}

export const SwipeRow = ({
  label,
  enabled,
  onSwipe,
  children,
}: SwipeRowProps): ReactElement => {
  const colors = useColors();
  const [shift] = useState(() => new Animated.Value(0));
  const pan = usePanGesture({
    enabled,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({translationX}) => shift.setValue(Math.min(0, translationX)),
    onDeactivate: ({translationX, canceled}) => {
      Animated.spring(shift, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: true,
      }).start();
      if (!canceled && translationX <= -REACH) {
        onSwipe();
      }
    },
  });
  const opacity = shift.interpolate({
    inputRange: [-REACH, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <View>
      <Animated.View
        aria-hidden
        style={[styles.under, {opacity, backgroundColor: colors.danger}]}>
        <AppText bold color="onPrimary">
          {label}
        </AppText>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{transform: [{translateX: shift}]}}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  under: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
