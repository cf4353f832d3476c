import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Sheet from '../../../components/Sheet.js';
import TimeField from '../../../components/TimeField.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { setNightlyReminderTime } from '../../../store/routines/reminderThunks.js';

/** The iOS wheel reports each value that it stops on, so the time is sent only on Save. */
const ReminderTimeSheet = ({ initialTime, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [time, setTime] = useState(initialTime);
  const saving = useAsyncAction(async () => {
    await dispatch(setNightlyReminderTime(time));
    onClose();
  });

  return (
    <Sheet title={t('routines.reminders.time')} onClose={onClose}>
      <TimeField label={t('routines.editor.time')} value={time} onChange={setTime} />
      <ErrorNotice errorCode={saving.errorCode} onRetry={saving.runAction} />
      <Button label={t('common.save')} isBusy={saving.isPending} onPress={saving.runAction} />
    </Sheet>
  );
};

export default ReminderTimeSheet;
