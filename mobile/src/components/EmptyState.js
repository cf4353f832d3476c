import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import IconBadge from './IconBadge.js';
import Stack from './Stack.js';

/** `children` are the actions that lead out of the empty state. */
const EmptyState = ({ icon, tone, title, description, children }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Stack align="center" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {description && (
        <AppText color="textSecondary" isCentered>
          {description}
        </AppText>
      )}
      {children}
    </Stack>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({ container: { paddingVertical: spacing.section } });

export default EmptyState;
