import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import Notice from '../../components/Notice.js';
import RecordsNotice from '../../components/RecordsNotice.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import SectionHeading from '../../components/SectionHeading.js';
import {
  selectAreRoutinesLoaded,
  selectCanAddRoutine,
  selectReminderProblem,
  selectRoutines,
  selectUnreadableRoutineCount,
} from '../../store/routines/routinesSlice.js';
import ReminderProblemRow from './components/ReminderProblemRow.js';
import RoutineChecklist from './components/RoutineChecklist.js';
import RoutineIdeas from './components/RoutineIdeas.js';
import RoutineRow from './components/RoutineRow.js';

const RoutinesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const routines = useSelector(selectRoutines);
  const areRoutinesLoaded = useSelector(selectAreRoutinesLoaded);
  const unreadableCount = useSelector(selectUnreadableRoutineCount);
  const canAddRoutine = useSelector(selectCanAddRoutine);
  const reminderProblem = useSelector(selectReminderProblem);

  const footer = canAddRoutine ? (
    <Button
      label={t('routines.new')}
      icon={Plus}
      onPress={() => navigation.navigate('RoutineEditor')}
    />
  ) : (
    <Notice text={t('errors.routine_limit_reached')} />
  );

  return (
    <Screen header={<Header title={t('routines.title')} />} footer={areRoutinesLoaded && footer}>
      <RecordsNotice />
      {unreadableCount > 0 && (
        <Notice tone="spark" text={t('routines.unreadable', { count: unreadableCount })} />
      )}
      {areRoutinesLoaded && routines.length === 0 && <RoutineIdeas />}
      {routines.length > 0 && (
        <>
          {reminderProblem && (
            <RowGroup>
              <ReminderProblemRow problem={reminderProblem} />
            </RowGroup>
          )}
          <SectionHeading title={t('routines.today')} />
          <RoutineChecklist />
          <SectionHeading title={t('routines.all')} />
          <RowGroup>
            {routines.map((routine) => (
              <RoutineRow key={routine.id} routine={routine} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
};

export default RoutinesScreen;
