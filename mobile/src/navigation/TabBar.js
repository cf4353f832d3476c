import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import AppText from '../components/AppText.js';
import Gradient from '../components/Gradient.js';
import Icon from '../components/Icon.js';
import Touchable from '../components/Touchable.js';
import { useThemedStyles } from '../theme/useTheme.js';

const INDICATOR_DURATION_MS = 180;
const TAB_ICONS = {
  Home: House,
  Courses: Compass,
  Coach: MessageCircle,
  Journal: NotebookPen,
  Progress: Sparkle,
};

// VoiceOver has no trait for the tab role, so iOS gets a button, as in React Navigation's own bar.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const tabPercentage = 100 / state.routes.length;
  const indicatorOffset = `${state.index * tabPercentage}%`;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(indicatorOffset, { duration: INDICATOR_DURATION_MS }),
  }));

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Animated.View style={[styles.indicatorSlot, { width: `${tabPercentage}%` }, indicatorStyle]}>
        <View style={styles.indicator}>
          <Gradient name="accentGradient" />
        </View>
      </Animated.View>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            label={label}
            aria-selected={isSelected}
            // The labels cannot grow, so iOS enlarges them on a long press, as in its own tab bar.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon icon={TAB_ICONS[name]} color={color} size={24} />
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.1}
              style={isSelected && styles.selectedLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: spacing.medium,
      paddingBottom: spacing.small,
    },
    selectedLabel: { fontWeight: '600' },
    indicatorSlot: { position: 'absolute', top: -1, alignItems: 'center' },
    indicator: { width: 40, height: 4, overflow: 'hidden', borderRadius: 2 },
  });

export default TabBar;
