import { ScrollView, StyleSheet, View } from 'react-native';

import { useFocusedFieldScroll } from '../hooks/useFocusedFieldScroll.js';
import { useThemedStyles } from '../theme/useTheme.js';
import Gradient from './Gradient.js';
import ScreenFrame from './ScreenFrame.js';

/**
 * A scrolling screen. `headerPanel` continues the gradient header and scrolls with the content.
 * `gradient` names the background. A new `pageKey` scrolls back to the top.
 */
const Screen = ({
  header,
  headerPanel,
  footer,
  gradient,
  isCentered = false,
  pageKey,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const focusedFieldProps = useFocusedFieldScroll();

  return (
    <ScreenFrame header={header} footer={footer} gradient={gradient}>
      <ScrollView
        key={pageKey}
        // Lets a hardware keyboard scroll a page that has only text.
        tabIndex={0}
        bounces={!headerPanel}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        {...focusedFieldProps}
      >
        {headerPanel && (
          <View style={styles.headerPanel}>
            <Gradient name="brandGradient" />
            {headerPanel}
          </View>
        )}
        <View style={[styles.content, isCentered && styles.centered]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    scrollContent: { flexGrow: 1 },
    headerPanel: {
      overflow: 'hidden',
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.gutter,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      backgroundColor: colors.brandGradient[0],
    },
    content: {
      flexGrow: 1,
      gap: spacing.large,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.large,
    },
    centered: { justifyContent: 'center' },
  });

export default Screen;
