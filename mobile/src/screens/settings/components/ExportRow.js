import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';

const ExportRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={t('data.rows.export')}
      icon={Download}
      onPress={() => navigation.navigate('Export')}
    />
  );
};

export default ExportRow;
