import Sun from 'lucide-react-native/icons/sun';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectLocalDate } from '../../../store/clockSlice.js';
import {
  selectCheckDate,
  selectCheckedRoutineIds,
  selectTodayRoutines,
} from '../../../store/routines/routinesSlice.js';
import { loadRoutines } from '../../../store/routines/routineThunks.js';
import RoutineCheckRow from './RoutineCheckRow.js';

const RoutineChecklist = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const routines = useSelector(selectTodayRoutines);
  const checkedIds = useSelector(selectCheckedRoutineIds);
  const checkDate = useSelector(selectCheckDate);
  const localDate = useSelector(selectLocalDate);

  // A new date has stored checks only after travelling west. If reading them fails they show as
  // unticked, and ticking again awards nothing.
  useEffect(() => {
    if (checkDate !== localDate) dispatch(loadRoutines()).catch(() => {});
  }, [checkDate, dispatch, localDate]);

  return (
    <RowGroup>
      {routines.length === 0 && (
        <ListRow title={t('routines.nothingToday')} icon={Sun} tone="spark" />
      )}
      {routines.map((routine) => (
        <RoutineCheckRow
          key={routine.id}
          routine={routine}
          isChecked={checkedIds.includes(routine.id)}
        />
      ))}
    </RowGroup>
  );
};

export default RoutineChecklist;
