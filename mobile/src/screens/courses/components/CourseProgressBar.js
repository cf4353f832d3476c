import { useTranslation } from 'react-i18next';

import ProgressBar from '../../../components/ProgressBar.js';

const CourseProgressBar = ({ course: { completedCount, lengthDays }, ...barProps }) => {
  const { t } = useTranslation();

  return (
    <ProgressBar
      label={t('courses.progress', { completedCount, lengthDays })}
      fraction={completedCount / lengthDays}
      {...barProps}
    />
  );
};

export default CourseProgressBar;
