import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import FormCard from '../../../components/FormCard.js';

/** Says what an irreversible action removes, and offers an export before it. */
const DataLossCard = ({ description }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FormCard title={t('account.dataLoss.heading')} description={description}>
      <Button
        label={t('account.dataLoss.export')}
        variant="secondary"
        icon={Download}
        onPress={() => navigation.navigate('Export')}
      />
    </FormCard>
  );
};

export default DataLossCard;
