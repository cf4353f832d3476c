import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectHomeCourse } from '../../../store/courses/courseSelectors.js';
import TodayCourseCard from './TodayCourseCard.js';

const TodayStepCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useSelector(selectHomeCourse);
  if (course !== null) return <TodayCourseCard course={course} />;

  return (
    <RowGroup>
      <ListRow
        title={t('courses.today.missing.title')}
        detail={t('courses.today.missing.detail')}
        icon={Compass}
        onPress={() => navigation.navigate('Courses', { segment: 'courses' })}
      />
    </RowGroup>
  );
};

export default TodayStepCard;
