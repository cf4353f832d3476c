import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsHiddenByLock } from '../hooks/useIsHiddenByLock.js';
import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

/** A modal panel at the bottom of the screen. Render it only while it is open. */
const Sheet = ({ title, onClose, isFullHeight = false, children }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A Modal is a native window of its own, which would otherwise stay above the lock screen.
  const isHiddenByLock = useIsHiddenByLock();

  return (
    <Modal
      transparent
      visible={!isHiddenByLock}
      animationType="fade"
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <View style={[styles.backdrop, !isFullHeight && styles.flexible]} onTouchEnd={onClose} />
        <View
          style={[styles.panel, isFullHeight && styles.flexible, { paddingBottom: insets.bottom }]}
          collapsable={false}
          onAccessibilityEscape={onClose}
        >
          <Row justify="space-between" style={styles.titleRow}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    backdrop: { minHeight: spacing.section },
    flexible: { flexGrow: 1 },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.surface,
    },
    titleRow: {
      paddingTop: spacing.medium,
      paddingLeft: spacing.gutter,
      paddingRight: spacing.small,
    },
    content: { gap: spacing.medium, padding: spacing.gutter, paddingTop: spacing.tiny },
  });

export default Sheet;
