import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import Gradient from './Gradient.js';

/** Keeps a screen's content and pinned `footer` clear of the keyboard and the home bar. */
const ScreenFrame = ({ header, footer, gradient, children }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    backgroundColor: gradient ? colors[gradient][0] : colors.background,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {gradient && <Gradient name={gradient} direction="vertical" />}
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    footer: {
      gap: spacing.small,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.medium,
    },
  });

export default ScreenFrame;
