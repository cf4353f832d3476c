import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../../components/Chip.js';
import Row from '../../../components/Row.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

/** `value` is one of `topics`, or null for all of them. */
const TopicChips = ({ topics, value, onChange }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label={t('courses.topicFilter')} gap="small" style={styles.chips}>
        {[null, ...topics].map((topic) => (
          <Chip
            key={topic ?? 'all'}
            role="radio"
            label={t(`courses.topics.${topic ?? 'all'}`)}
            isChecked={topic === value}
            onPress={() => onChange(topic)}
          />
        ))}
      </Row>
    </ScrollView>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    scrollView: { marginHorizontal: -spacing.gutter },
    chips: { paddingHorizontal: spacing.gutter },
  });

export default TopicChips;
