import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Stack from '../../../components/Stack.js';
import Touchable from '../../../components/Touchable.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import ExercisePage from './ExercisePage.js';

const ChoicePage = ({ draft, response: selectedIndex, onChange }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { situation, options } = draft.practice.interaction;
  useAnnouncement(options[selectedIndex]?.feedback);

  return (
    <ExercisePage draft={draft}>
      <Card>
        <AppText variant="bodyStrong">{situation}</AppText>
        <Stack role="radiogroup" aria-label={t('courses.player.options')} gap="small">
          {options.map((option, index) => {
            const isSelected = index === selectedIndex;
            return (
              <View key={option.text} style={[styles.option, isSelected && styles.selectedOption]}>
                <Touchable
                  role="radio"
                  label={option.text}
                  aria-checked={isSelected}
                  style={styles.control}
                  onPress={() => onChange(index)}
                >
                  <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
                  <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{option.text}</AppText>
                </Touchable>
                {isSelected && <AppText style={styles.feedback}>{option.feedback}</AppText>}
              </View>
            );
          })}
        </Stack>
      </Card>
    </ExercisePage>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    option: { borderWidth: 1.5, borderColor: colors.divider, borderRadius: radii.row },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: spacing.medium,
      padding: spacing.medium,
    },
    indicator: {
      width: 22,
      height: 22,
      borderWidth: 2,
      borderColor: colors.controlBorder,
      borderRadius: 11,
    },
    selectedIndicator: { borderWidth: 7, borderColor: colors.primary },
    feedback: { padding: spacing.medium, paddingTop: 0 },
  });

export default ChoicePage;
