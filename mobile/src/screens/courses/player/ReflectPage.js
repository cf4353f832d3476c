import { useTranslation } from 'react-i18next';

import WritingCard from './WritingCard.js';

const ReflectPage = ({ draft: { practice }, response, onChange }) => {
  const { t } = useTranslation();

  return (
    <WritingCard
      caption={t('courses.player.reflectionCaption')}
      prompt={practice.reflectionPrompt}
      examples={practice.reflectionExamples}
      text={response}
      onChange={onChange}
    />
  );
};

export default ReflectPage;
