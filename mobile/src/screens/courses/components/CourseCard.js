import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import Stack from '../../../components/Stack.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { useCourseTags } from '../hooks/useCourseTags.js';
import CourseProgressBar from './CourseProgressBar.js';
import TagRow from './TagRow.js';
import TopicCard from './TopicCard.js';

const CourseCard = ({ course }) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const tags = useCourseTags(course);

  function openCourse() {
    if (course.isAccessible) navigation.navigate('CourseDetail', { courseId: course.id });
    else navigation.navigate('Paywall');
  }

  return (
    <TopicCard
      item={course}
      label={[course.title, course.summary, ...tags.map((tag) => tag.text)]}
      style={styles.card}
      onPress={openCourse}
    >
      <Stack>
        <Stack gap="tiny">
          <AppText variant="heading">{course.title}</AppText>
          <AppText color="textSecondary">{course.summary}</AppText>
        </Stack>
        <TagRow tags={tags} />
        {course.completedCount > 0 && course.nextStep && <CourseProgressBar course={course} />}
      </Stack>
    </TopicCard>
  );
};

const createStyles = ({ spacing }) => StyleSheet.create({ card: { marginBottom: spacing.small } });

export default CourseCard;
