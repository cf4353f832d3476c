import { FOCUS_AREAS } from '@stillspark/core';
import Brain from 'lucide-react-native/icons/brain';
import Heart from 'lucide-react-native/icons/heart';
import Mountain from 'lucide-react-native/icons/mountain';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import SelectionMark from '../../../components/SelectionMark.js';
import Stack from '../../../components/Stack.js';
import { toggleItem } from '../../../components/toggleItem.js';
import Touchable from '../../../components/Touchable.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { useTheme, useThemedStyles } from '../../../theme/useTheme.js';

const ICONS = {
  stress: Wind,
  overthinking: Brain,
  confidence: Mountain,
  emotions: Heart,
  social: Users,
};

const FocusAreaTile = ({ focusArea, isChecked, onPress }) => {
  const { t } = useTranslation();
  const { foreground, tint } = useTheme().tones[focusArea];
  const styles = useThemedStyles(createStyles);
  const flexBasis = useIsCompactLayout() ? '100%' : '40%';
  const title = t(`account.focusAreas.${focusArea}.title`);
  const description = t(`account.focusAreas.${focusArea}.description`);

  return (
    <Touchable
      role="checkbox"
      label={[title, description]}
      aria-checked={isChecked}
      style={[
        styles.tile,
        { flexBasis, backgroundColor: tint },
        isChecked && { borderColor: foreground },
      ]}
      onPress={onPress}
    >
      <Row justify="space-between">
        <Icon icon={ICONS[focusArea]} color={foreground} size={30} />
        <SelectionMark isChecked={isChecked} tone={focusArea} />
      </Row>
      <Stack gap="none">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      </Stack>
    </Touchable>
  );
};

const FocusAreaPicker = ({ focusAreas, onChange }) => (
  <Row align="stretch" isWrapping>
    {FOCUS_AREAS.map((focusArea) => (
      <FocusAreaTile
        key={focusArea}
        focusArea={focusArea}
        isChecked={focusAreas.includes(focusArea)}
        onPress={() => onChange(toggleItem(focusAreas, focusArea))}
      />
    ))}
  </Row>
);

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      justifyContent: 'flex-start',
      gap: spacing.medium,
      padding: spacing.large,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.card,
    },
  });

export default FocusAreaPicker;
