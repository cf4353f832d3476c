import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';

/** `value` is one of `topics`, or null for all of them. */
const TopicChips = ({ topics, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <ChipGroup role="radiogroup" aria-label={t('courses.topicFilter')}>
      {[null, ...topics].map((topic) => (
        <Chip
          key={topic ?? 'all'}
          role="radio"
          label={t(`courses.topics.${topic ?? 'all'}`)}
          isChecked={topic === value}
          onPress={() => onChange(topic)}
        />
      ))}
    </ChipGroup>
  );
};

export default TopicChips;
