import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Notice from '../../../components/Notice.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { selectIsBreakDue } from '../../../store/coach/coachSlice.js';
import { dismissBreakReminder } from '../../../store/coach/usageThunks.js';

const BreakReminder = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isBreakDue = useSelector(selectIsBreakDue);
  const dismissal = useAsyncAction(() => dispatch(dismissBreakReminder()));
  if (!isBreakDue) return null;

  return (
    <Notice
      text={t('coach.breakReminder.text')}
      icon={Clock}
      tone="stress"
      actionLabel={t('coach.breakReminder.dismiss')}
      onAction={dismissal.runAction}
    />
  );
};

export default BreakReminder;
