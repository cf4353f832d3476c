import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import SelectionMark from './SelectionMark.js';
import Stack from './Stack.js';
import Touchable from './Touchable.js';

/** One option of a radio group. `details` are lines of equal weight below the title. */
const RadioCard = ({ title, details = [], isChecked, onPress }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      role="radio"
      label={[title, ...details]}
      aria-checked={isChecked}
      style={[styles.card, isChecked && styles.checkedCard]}
      onPress={onPress}
    >
      <Stack gap="none" isFlexible>
        <AppText variant="heading">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} color="textSecondary">
            {detail}
          </AppText>
        ))}
      </Stack>
      <SelectionMark isChecked={isChecked} isRound />
    </Touchable>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      padding: spacing.large,
      borderWidth: 2,
      borderColor: colors.divider,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
    },
    checkedCard: { borderColor: colors.primary },
  });

export default RadioCard;
