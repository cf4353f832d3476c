import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { selectPromptOfTheDay } from '../store/journal/journalSlice.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Pill from './Pill.js';
import Row from './Row.js';
import Stack from './Stack.js';

/** The journal prompt of the day. A tap starts a new entry. */
const PromptCard = ({ caption, actionLabel, actionIcon }) => {
  const navigation = useNavigation();
  const prompt = useSelector(selectPromptOfTheDay);
  const isCompact = useIsCompactLayout();
  const Layout = isCompact ? Stack : Row;

  return (
    <Card
      gradient="nightGradient"
      label={[caption, prompt.text, actionLabel]}
      onPress={() => navigation.navigate('NewEntry')}
    >
      <Layout>
        <Stack gap="tiny" isFlexible={!isCompact}>
          <AppText variant="caption" color="onGradientSecondary">
            {caption}
          </AppText>
          <AppText variant="heading" color="onGradient">
            {prompt.text}
          </AppText>
        </Stack>
        <Pill text={actionLabel} icon={actionIcon} tone="onGradient" />
      </Layout>
    </Card>
  );
};

export default PromptCard;
