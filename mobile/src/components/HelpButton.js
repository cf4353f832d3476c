import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import Chip from './Chip.js';

const HelpButton = ({ tone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Chip
      label={t('common.getHelp')}
      icon={LifeBuoy}
      tone={tone}
      maxFontScale={1.4}
      onPress={() => navigation.navigate('HelpResources')}
    />
  );
};

export default HelpButton;
