import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';

const STATUS_BADGES = {
  completed: { icon: Check, tone: 'success' },
  available: { icon: Play, tone: 'primary' },
  tomorrow: { icon: Moon, tone: 'primary' },
  locked: { icon: Lock, tone: 'neutral' },
};

const DayRow = ({ step, onStart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pressHandlers = {
    completed: () =>
      navigation.navigate('StepReview', { courseId: step.courseId, stepId: step.id }),
    available: onStart,
  };

  return (
    <ListRow
      title={step.title}
      detail={t(`courses.detail.dayStatuses.${step.status}`, { dayIndex: step.dayIndex })}
      onPress={pressHandlers[step.status]}
      {...STATUS_BADGES[step.status]}
    />
  );
};

export default DayRow;
