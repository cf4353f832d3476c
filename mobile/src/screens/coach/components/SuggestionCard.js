import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getContentIcon } from '../../../components/contentIcons.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { selectBundle } from '../../../store/content/contentSlice.js';

const TARGETS = {
  tip: { listName: 'tips', routeName: 'Tip', parameterName: 'tipId' },
  article: { listName: 'articles', routeName: 'Article', parameterName: 'articleId' },
  course: { listName: 'courses', routeName: 'CourseDetail', parameterName: 'courseId' },
};

/** Renders nothing when the phone's bundle lacks the suggested item. */
const SuggestionCard = ({ suggestion: { type, id } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bundle = useSelector(selectBundle);
  const target = TARGETS[type];
  const item = bundle[target?.listName]?.find((candidate) => candidate.id === id);
  if (!item || item.retired) return null;

  return (
    <RowGroup>
      <ListRow
        title={item.title ?? item.situation}
        detail={t(`coach.suggestions.${type}`)}
        icon={getContentIcon(item.icon)}
        tone={item.topic}
        onPress={() => navigation.navigate(target.routeName, { [target.parameterName]: id })}
      />
    </RowGroup>
  );
};

export default SuggestionCard;
