import { useNavigation } from '@react-navigation/native';
import { COACH_DAILY_MESSAGE_LIMIT } from '@stillspark/core';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Stack from '../../../components/Stack.js';

const DailyLimitCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Stack gap="tiny">
        <AppText role="heading" variant="heading">
          {t('coach.dailyLimit.title', { limit: COACH_DAILY_MESSAGE_LIMIT })}
        </AppText>
        <AppText color="textSecondary">{t('coach.dailyLimit.description')}</AppText>
      </Stack>
      <Button
        label={t('coach.dailyLimit.journal')}
        variant="secondary"
        onPress={() => navigation.navigate('NewEntry')}
      />
      <Button
        label={t('coach.dailyLimit.quickHelp')}
        variant="secondary"
        onPress={() => navigation.navigate('QuickHelp')}
      />
    </Card>
  );
};

export default DailyLimitCard;
