import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';

const DeleteAccountRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={t('account.deletion.title')}
      icon={Trash}
      tone="danger"
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
};

export default DeleteAccountRow;
