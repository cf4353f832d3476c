import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useDevice } from '../hooks/useDevice.js';
import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Pill from './Pill.js';
import Row from './Row.js';

// Clears the tab bar, and a footer with one button.
const BOTTOM_OFFSET = 92;

const Toast = ({ toast }) => {
  const { text, sparkCount } = toast;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sparkText = sparkCount > 0 ? t('common.sparksAdded', { sparkCount }) : null;
  useAnnouncement(sparkText ? `${text}, ${sparkText}` : text);

  useEffect(() => {
    if (toast.sparkCount > 0) haptics.playImpact();
  }, [haptics, toast]);

  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Row gap="small" justify="center" isWrapping style={styles.toast}>
        <AppText variant="label" color="background">
          {text}
        </AppText>
        {sparkText && <Pill text={sparkText} tone="spark" isSmall />}
      </Row>
    </Animated.View>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.gutter,
      right: spacing.gutter,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.large,
      borderRadius: radii.card,
      backgroundColor: colors.text,
    },
  });

export default Toast;
