import { FOCUS_AREAS } from '@stillspark/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Header from '../../components/Header.js';
import ListScreen from '../../components/ListScreen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Stack from '../../components/Stack.js';
import { selectArticleGroups } from '../../store/courses/articleSelectors.js';
import { selectUserCourses } from '../../store/courses/courseSelectors.js';
import ArticleGroup from '../learn/components/ArticleGroup.js';
import ContentDownload from './components/ContentDownload.js';
import CourseCard from './components/CourseCard.js';
import StartedCourses from './components/StartedCourses.js';
import TopicChips from './components/TopicChips.js';

const SEGMENTS = {
  courses: {
    selectItems: selectUserCourses,
    keyExtractor: (course) => `course-${course.id}`,
    renderItem: ({ item }) => <CourseCard course={item} />,
  },
  learn: {
    selectItems: selectArticleGroups,
    keyExtractor: (group) => `topic-${group.topic}`,
    renderItem: ({ item }) => <ArticleGroup {...item} />,
  },
};

const CoursesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'courses';
  const { selectItems, ...listProps } = SEGMENTS[segment];
  const items = useSelector(selectItems);
  const [selectedTopic, setSelectedTopic] = useState(null);
  const topics = FOCUS_AREAS.filter((topic) => items.some((item) => item.topic === topic));
  const activeTopic = topics.includes(selectedTopic) ? selectedTopic : null;

  const listHeader = (
    <Stack>
      <SegmentedControl
        label={t('courses.segments.label')}
        options={Object.keys(SEGMENTS).map((value) => ({
          value,
          label: t(`courses.segments.${value}`),
        }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      {segment === 'courses' && <StartedCourses />}
      {items.length > 0 && (
        <TopicChips topics={topics} value={activeTopic} onChange={setSelectedTopic} />
      )}
    </Stack>
  );

  return (
    <ListScreen
      header={<Header title={t(`courses.segments.${segment}`)} leading="none" />}
      data={items.filter((item) => activeTopic === null || item.topic === activeTopic)}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<ContentDownload subject={segment} />}
      {...listProps}
    />
  );
};

export default CoursesScreen;
