import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import Row from '../../../components/Row.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import Stack from '../../../components/Stack.js';
import FilterSheet from './FilterSheet.js';

const JournalToolbar = ({ criteria, view, onChangeCriteria, onChangeView }) => {
  const { t } = useTranslation();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const renderActiveFilter = (field, name) => (
    <Chip
      label={name}
      accessibilityLabel={t('journal.filters.remove', { name })}
      tone="selected"
      icon={X}
      onPress={() => onChangeCriteria({ [field]: null })}
    />
  );

  return (
    <Row align="flex-start">
      <Stack isFlexible>
        <ChipGroup>
          <Chip
            label={t('journal.filters.open')}
            icon={ListFilter}
            onPress={() => setIsFilterSheetOpen(true)}
          />
          {criteria.mood !== null && renderActiveFilter('mood', t(`common.moods.${criteria.mood}`))}
          {criteria.tag !== null && renderActiveFilter('tag', criteria.tag)}
        </ChipGroup>
      </Stack>
      <SegmentedControl
        label={t('journal.view.label')}
        options={[
          { value: 'list', label: t('journal.view.list'), icon: List },
          { value: 'calendar', label: t('journal.view.calendar'), icon: CalendarDays },
        ]}
        value={view}
        isInRow
        onChange={onChangeView}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          criteria={criteria}
          onChange={onChangeCriteria}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Row>
  );
};

export default JournalToolbar;
