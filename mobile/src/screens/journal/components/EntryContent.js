import { isBlank } from '@stillspark/core';
import { useTranslation } from 'react-i18next';

import AnswerList from '../../../components/AnswerList.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import RewardArtwork from '../../../components/RewardArtwork.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { formatDate } from '../../../locales/formatDate.js';
import { useTheme } from '../../../theme/useTheme.js';
import TagList from './TagList.js';

const EntryContent = ({ entry }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const answeredPrompts = entry.prompts.filter((prompt) => !isBlank(prompt.a));

  return (
    <>
      <Card>
        <Row>
          <Stack gap="none" isFlexible>
            <AppText variant="detail" color="textSecondary">
              {formatDate(entry.date, 'full')}
            </AppText>
            <AppText variant="display" style={{ color: colors.moods[entry.mood - 1] }}>
              {t(`common.moods.${entry.mood}`)}
            </AppText>
          </Stack>
          {entry.stickerId && <RewardArtwork rewardId={entry.stickerId} size={56} />}
        </Row>
        <TagList tags={entry.tags} />
      </Card>
      <Card>
        <Stack gap="gutter">
          {answeredPrompts.length > 0 && <AnswerList answers={answeredPrompts} />}
          {!isBlank(entry.freeText) && (
            <AppText variant="reading" selectable>
              {entry.freeText}
            </AppText>
          )}
        </Stack>
      </Card>
    </>
  );
};

export default EntryContent;
