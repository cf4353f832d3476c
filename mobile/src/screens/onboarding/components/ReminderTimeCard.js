import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import IconBadge from '../../../components/IconBadge.js';
import Row from '../../../components/Row.js';
import TimeField from '../../../components/TimeField.js';

const ReminderTimeCard = ({ reminderTime, onChange }) => {
  const { t } = useTranslation();
  const label = t('account.onboarding.reminder.label');

  return (
    <Card>
      <Row>
        <IconBadge icon={Moon} tone="overthinking" />
        <AppText variant="heading">{label}</AppText>
      </Row>
      <TimeField label={label} value={reminderTime} onChange={onChange} />
      <AppText variant="detail" color="textSecondary">
        {t('account.onboarding.reminder.hint')}
      </AppText>
    </Card>
  );
};

export default ReminderTimeCard;
