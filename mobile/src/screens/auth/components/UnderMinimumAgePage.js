import { useNavigation } from '@react-navigation/native';
import { MINIMUM_AGE } from '@stillspark/core';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import Screen from '../../../components/Screen.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useHardwareBack } from '../../../hooks/useHardwareBack.js';

const UnderMinimumAgePage = ({ onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('auth.ageGate.underMinimumAge.title', { age: MINIMUM_AGE });
  useHardwareBack(onBack);
  useAnnouncement(title);

  return (
    <Screen
      gradient="practiceGradient"
      isCentered
      header={<Header variant="plain" onLeadingPress={onBack} />}
      footer={
        <Button
          label={t('auth.ageGate.underMinimumAge.action')}
          onPress={() => navigation.navigate('HelpResources')}
        />
      }
    >
      <EmptyState
        icon={Heart}
        tone="emotions"
        title={title}
        description={t('auth.ageGate.underMinimumAge.description')}
      />
    </Screen>
  );
};

export default UnderMinimumAgePage;
