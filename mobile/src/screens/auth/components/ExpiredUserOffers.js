import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectExpiredUsers } from '../../../store/session/sessionSlice.js';

/** Offers export and erasure to each user whose session the server has ended. */
const ExpiredUserOffers = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiredUsers = useSelector(selectExpiredUsers);

  return expiredUsers.map((expiredUser) => (
    <RowGroup key={expiredUser.id}>
      <ListRow title={t('data.expiredUser.title')} detail={expiredUser.email} />
      <ListRow
        title={t('data.expiredUser.export')}
        icon={Download}
        onPress={() => navigation.navigate('Export', { expiredUserId: expiredUser.id })}
      />
      <ListRow
        title={t('data.expiredUser.erase')}
        icon={Trash}
        tone="danger"
        onPress={() => navigation.navigate('EraseExpiredUser', { expiredUser })}
      />
    </RowGroup>
  ));
};

export default ExpiredUserOffers;
