import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ErrorNotice from '../../../components/ErrorNotice.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { setNightlyReminderEnabled } from '../../../store/routines/reminderThunks.js';
import { selectReminderProblem } from '../../../store/routines/routinesSlice.js';
import { selectUser } from '../../../store/session/sessionSlice.js';
import { selectSettings } from '../../../store/settingsSlice.js';
import ReminderProblemRow from '../../routines/components/ReminderProblemRow.js';
import ReminderTimeSheet from './ReminderTimeSheet.js';
import SwitchRow from './SwitchRow.js';

const ReminderRows = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isNightlyReminderEnabled } = useSelector(selectSettings);
  const reminderTime = useSelector(selectUser)?.reminderTime;
  const problem = useSelector(selectReminderProblem);
  const [isEditingTime, setIsEditingTime] = useState(false);
  const toggling = useAsyncAction((isEnabled) => dispatch(setNightlyReminderEnabled(isEnabled)));

  return (
    <>
      <RowGroup title={t('routines.reminders.title')}>
        {problem && <ReminderProblemRow problem={problem} />}
        <SwitchRow
          title={t('routines.reminders.nightly')}
          detail={t('routines.reminders.nightlyDetail')}
          icon={Moon}
          value={isNightlyReminderEnabled}
          onChange={toggling.runAction}
        />
        {isNightlyReminderEnabled && (
          <ListRow
            title={t('routines.reminders.time')}
            detail={reminderTime}
            icon={Clock}
            onPress={() => setIsEditingTime(true)}
          />
        )}
      </RowGroup>
      <ErrorNotice errorCode={toggling.errorCode} />
      {isEditingTime && (
        <ReminderTimeSheet initialTime={reminderTime} onClose={() => setIsEditingTime(false)} />
      )}
    </>
  );
};

export default ReminderRows;
