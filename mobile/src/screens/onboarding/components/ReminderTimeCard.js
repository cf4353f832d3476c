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
    <>
      <Card gradient="nightGradient">
        <Row gap="large" justify="center" isWrapping>
          <IconBadge icon={Moon} tone="onGradient" size={56} />
          <AppText variant="numeral" color="onGradient">
            {reminderTime}
          </AppText>
        </Row>
      </Card>
      <Card>
        <AppText variant="bodyStrong">{label}</AppText>
        <TimeField label={label} value={reminderTime} onChange={onChange} />
        <AppText variant="detail" color="textSecondary">
          {t('account.onboarding.reminder.hint')}
        </AppText>
      </Card>
    </>
  );
};

export default ReminderTimeCard;
