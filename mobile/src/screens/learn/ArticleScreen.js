import { SPARK_AMOUNTS } from '@stillspark/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import RichText from '../../components/RichText.js';
import Notice from '../../components/Notice.js';
import PageTitle from '../../components/PageTitle.js';
import ReviewCredit from '../../components/ReviewCredit.js';
import Screen from '../../components/Screen.js';
import SparkIcon from '../../components/SparkIcon.js';
import Stack from '../../components/Stack.js';
import { useToast } from '../../components/ToastProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { selectUserArticle } from '../../store/courses/articleSelectors.js';
import { markArticleRead } from '../../store/courses/articleThunks.js';
import TagRow from '../courses/components/TagRow.js';
import TopicCard from '../courses/components/TopicCard.js';

const ArticleScreen = ({ route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { articleId } = route.params;
  const article = useSelector((state) => selectUserArticle(state, articleId));
  const tags = [
    { text: t(`courses.topics.${article.topic}`) },
    { text: t('learn.minutes', { minutes: article.minutes }), icon: Clock },
  ];

  const marking = useAsyncAction(async () => {
    const sparkCount = await dispatch(markArticleRead(articleId));
    showToast({ text: t('learn.marked'), sparkCount });
  });

  return (
    <Screen header={<Header title={t('courses.segments.learn')} />}>
      <TopicCard item={article}>
        <PageTitle title={article.title} />
        <Stack gap="large">
          <TagRow tags={tags} />
          <RichText nodes={article.bodyNodes} />
        </Stack>
      </TopicCard>
      <ReviewCredit item={article} />
      <ErrorNotice errorCode={marking.errorCode} />
      {article.isRead ? (
        <Notice tone="success" icon={Check} text={t('learn.alreadyRead')} />
      ) : (
        <Button
          label={t('learn.markAsRead', { sparkCount: SPARK_AMOUNTS.article })}
          trailingIcon={SparkIcon}
          isBusy={marking.isPending}
          onPress={marking.runAction}
        />
      )}
    </Screen>
  );
};

export default ArticleScreen;
