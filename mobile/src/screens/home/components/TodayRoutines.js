import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.js';
import SectionHeading from '../../../components/SectionHeading.js';
import Stack from '../../../components/Stack.js';
import { selectTodayRoutines } from '../../../store/routines/routinesSlice.js';
import RoutineChecklist from '../../routines/components/RoutineChecklist.js';
import RoutinesLink from '../../routines/components/RoutinesLink.js';

const TodayRoutines = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayRoutines = useSelector(selectTodayRoutines);
  if (todayRoutines.length === 0) return <RoutinesLink />;

  return (
    <Stack gap="none">
      <SectionHeading title={t('routines.todayTitle')}>
        <Button
          label={t('routines.seeAll')}
          accessibilityLabel={t('routines.seeAllLabel')}
          variant="text"
          onPress={() => navigation.navigate('Routines')}
        />
      </SectionHeading>
      <RoutineChecklist />
    </Stack>
  );
};

export default TodayRoutines;
