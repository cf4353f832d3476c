import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import IconBadge from './IconBadge.js';
import Stack from './Stack.js';

/** A cell of a Grid. A highlighted tile has the brand gradient. */
const Tile = ({ title, subtitle, icon, tone, isHighlighted = false, ...cardProps }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card
      label={[title, subtitle]}
      gradient={isHighlighted ? 'brandGradient' : undefined}
      style={styles.tile}
      {...cardProps}
    >
      <IconBadge icon={icon} tone={isHighlighted ? 'onGradient' : tone} size={40} />
      <Stack gap="none">
        <AppText variant="bodyStrong" color={isHighlighted ? 'onGradient' : 'text'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="detail" color={isHighlighted ? 'onGradientSecondary' : 'textSecondary'}>
            {subtitle}
          </AppText>
        )}
      </Stack>
    </Card>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tile: { flexGrow: 1, justifyContent: 'flex-start', padding: spacing.large },
  });

export default Tile;
