import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import { getContentIcon } from '../../../components/contentIcons.js';
import IconBadge from '../../../components/IconBadge.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import SectionHeading from '../../../components/SectionHeading.js';
import Stack from '../../../components/Stack.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const ArticleGroup = ({ topic, articles }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const readCount = articles.filter((article) => article.isRead).length;

  return (
    <Stack gap="small" style={styles.group}>
      <SectionHeading title={t(`courses.topics.${topic}`)}>
        {readCount > 0 && (
          <AppText variant="detail" color="textSecondary">
            {t('learn.readCount', { readCount, articleCount: articles.length })}
          </AppText>
        )}
      </SectionHeading>
      <RowGroup>
        {articles.map(({ id, title, icon, minutes, isRead }) => (
          <ListRow
            key={id}
            title={title}
            detail={t(isRead ? 'learn.minutesRead' : 'learn.minutes', { minutes })}
            icon={getContentIcon(icon)}
            tone={topic}
            trailing={isRead ? <IconBadge icon={Check} tone="success" size={28} /> : undefined}
            onPress={() => navigation.navigate('Article', { articleId: id })}
          />
        ))}
      </RowGroup>
    </Stack>
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({ group: { marginVertical: spacing.small } });

export default ArticleGroup;
