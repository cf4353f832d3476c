import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Gradient from './Gradient.js';
import HeaderGlow from './HeaderGlow.js';
import HelpButton from './HelpButton.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

const LEADING_ICONS = { back: ChevronLeft, close: X };

/**
 * The bar at the top of every screen, with its "Get help" control.
 * `variant`: 'gradient', 'plain' (on the screen's background) or 'onDark' (on a dark gradient).
 * `leading`: 'back', 'close' or 'none'. `actions` are further controls at the trailing edge.
 */
const Header = ({
  title,
  variant = 'gradient',
  leading = 'back',
  onLeadingPress,
  hasHelpButton = true,
  actions,
}) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactLayout();
  const isPlain = variant === 'plain';
  const hasGradient = variant === 'gradient';
  const color = isPlain ? 'text' : 'onGradient';

  const titleText = title && (
    <AppText
      role="heading"
      variant={hasGradient && !isCompact ? 'title' : 'heading'}
      color={color}
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </AppText>
  );

  return (
    <View style={[hasGradient && styles.gradientBase, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style={isPlain && !isDark ? 'dark' : 'light'} />}
      {hasGradient && <Gradient name="brandGradient" />}
      {hasGradient && <HeaderGlow />}
      <View style={styles.content}>
        <Row gap="tiny">
          {leading !== 'none' && (
            <IconButton
              label={t(`common.${leading}`)}
              icon={LEADING_ICONS[leading]}
              color={color}
              style={styles.leadingButton}
              onPress={onLeadingPress ?? navigation.goBack}
            />
          )}
          <View style={styles.title}>{!isCompact && titleText}</View>
          {hasHelpButton && <HelpButton tone={isPlain ? 'primary' : 'onGradient'} />}
          {actions && <View style={styles.actions}>{actions}</View>}
        </Row>
        {isCompact && titleText}
      </View>
    </View>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    gradientBase: { backgroundColor: colors.brandGradient[0] },
    content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
    leadingButton: { marginLeft: -spacing.medium },
    title: { flex: 1 },
    actions: { flexDirection: 'row', marginRight: -spacing.medium },
  });

export default Header;
