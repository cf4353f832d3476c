import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTheme, useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Touchable from './Touchable.js';

/** An inline message with an optional action. `tone` is a key of the theme's tones. */
const Notice = ({
  text,
  tone = 'primary',
  icon = Info,
  isAnnounced = false,
  actionLabel,
  onAction,
}) => {
  const { foreground, tint } = useTheme().tones[tone];
  const styles = useThemedStyles(createStyles);
  useAnnouncement(isAnnounced && text);

  return (
    <Row justify="flex-end" isWrapping style={[styles.notice, { backgroundColor: tint }]}>
      <Row gap="small" style={styles.message}>
        <Icon icon={icon} color={foreground} size={20} />
        <AppText variant="detail" role={isAnnounced ? 'alert' : undefined}>
          {text}
        </AppText>
      </Row>
      {onAction && (
        <Touchable label={actionLabel} onPress={onAction}>
          <AppText variant="label" isCentered style={{ color: foreground }}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
};

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    notice: { rowGap: 0, paddingHorizontal: spacing.large, borderRadius: radii.row },
    // With flexShrink as well, Yoga would ignore the basis and never wrap the action.
    message: { flexGrow: 1, flexBasis: 200, paddingVertical: spacing.medium },
  });

export default Notice;
