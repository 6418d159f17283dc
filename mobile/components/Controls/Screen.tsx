import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_HEIGHT, SPACE, useColors} from '../../styles/theme';
import {AppText} from './AppText';
import {OfflineBanner} from './OfflineBanner';
import {ToastOutlet} from './Toast';

export interface ScreenFrameProps {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** `list` sets cards off; `page` suits forms and plain rows. */
  ground?: 'page' | 'list';
  children: ReactNode;
}

interface ScreenProps extends ScreenFrameProps {
  /** A modal's way out. A screen without one is a tab, and sits on the tab bar. */
  closeButton?: ReactElement;
}

export const Screen = ({
  title,
  actions,
  footer,
  ground = 'page',
  closeButton,
  children,
}: ScreenProps): ReactElement => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const rule = {borderColor: colors.rule};
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
    paddingBottom: closeButton ? insets.bottom : 0,
  };
  return (
    <View style={[styles.fill, safeArea, {backgroundColor: colors.page}]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, rule]}>
          {closeButton}
          <AppText
            role="heading"
            variant={closeButton ? 'row' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={[styles.fill, !closeButton && styles.tabTitle]}>
            {title}
          </AppText>
          {actions}
        </View>
        <OfflineBanner />
        <View style={[styles.fill, {backgroundColor: colors[ground]}]}>
          {children}
          <ToastOutlet />
        </View>
        {footer ? <View style={[styles.footer, rule]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BAR_HEIGHT,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
  },
  tabTitle: {paddingLeft: SPACE.sm},
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
});
