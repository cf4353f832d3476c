import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectCurrentCourse, selectUserCourses } from '../../../store/courses/courseSelectors.js';
import ActiveCourseCard from './ActiveCourseCard.js';

/** The current course, and the user's own answers in courses that now need Premium. */
const StartedCourses = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentCourse = useSelector(selectCurrentCourse);
  const lockedCourses = useSelector(selectUserCourses).filter(
    (course) => !course.isAccessible && course.completedCount > 0,
  );

  return (
    <>
      {currentCourse && <ActiveCourseCard course={currentCourse} />}
      {lockedCourses.length > 0 && (
        <RowGroup>
          {lockedCourses.map((course) => (
            <ListRow
              key={course.id}
              title={t('courses.recap.answers')}
              detail={t('courses.recap.source', { title: course.title })}
              icon={NotebookPen}
              tone={course.topic}
              onPress={() => navigation.navigate('CourseRecap', { courseId: course.id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default StartedCourses;
