import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton.js';

const SettingsButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      label={t('common.settings')}
      icon={Settings}
      color="onGradient"
      onPress={() => navigation.navigate('Settings')}
    />
  );
};

export default SettingsButton;
