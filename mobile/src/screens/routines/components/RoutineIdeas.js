import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { DAY_PRESETS, formatDays } from '../weekDays.js';
import { ACTIVITY_STYLES } from './activityStyles.js';

const IDEAS = [
  { activity: 'breathing', days: DAY_PRESETS.weekdays, time: '07:30' },
  { activity: 'course', days: DAY_PRESETS.everyDay, time: '17:00' },
  { activity: 'journal', days: [0], time: '19:00' },
];

/** The empty state. Each idea opens the editor with its values. */
const RoutineIdeas = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ideas = IDEAS.map((idea) => ({ ...idea, name: t(`routines.ideas.${idea.activity}`) }));

  return (
    <>
      <EmptyState
        icon={Repeat}
        tone="social"
        title={t('routines.empty.title')}
        description={t('routines.empty.description')}
      />
      <RowGroup title={t('routines.ideas.title')}>
        {ideas.map((idea) => (
          <ListRow
            key={idea.activity}
            title={idea.name}
            detail={`${formatDays(idea.days, t)}, ${idea.time}`}
            onPress={() => navigation.navigate('RoutineEditor', { idea })}
            {...ACTIVITY_STYLES[idea.activity]}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default RoutineIdeas;
