import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ListRow from '../../../components/ListRow.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { enableReminders } from '../../../store/routines/reminderThunks.js';

/** Says why reminders do not arrive, and offers the fix. See `selectReminderProblem`. */
const ReminderProblemRow = ({ problem }) => {
  const { t } = useTranslation();
  const { links } = useDevice();
  const dispatch = useDispatch();
  // A failure leaves this row in place, so it needs no message of its own.
  const recovery = useAsyncAction(() =>
    problem === 'denied' ? links.openSystemSettings() : dispatch(enableReminders()),
  );

  return (
    <ListRow
      title={t(`routines.reminders.${problem}.title`)}
      detail={t(`routines.reminders.${problem}.detail`)}
      icon={BellOff}
      tone="spark"
      onPress={recovery.runAction}
    />
  );
};

export default ReminderProblemRow;
