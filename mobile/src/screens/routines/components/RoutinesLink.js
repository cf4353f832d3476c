import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectRoutines } from '../../../store/routines/routinesSlice.js';

const RoutinesLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routineCount = useSelector(selectRoutines).length;

  return (
    <RowGroup>
      <ListRow
        title={t('routines.title')}
        detail={t('routines.summary', { count: routineCount })}
        icon={Repeat}
        tone="social"
        onPress={() => navigation.navigate('Routines')}
      />
    </RowGroup>
  );
};

export default RoutinesLink;
