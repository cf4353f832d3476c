import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Grid from '../../components/Grid.js';
import Header from '../../components/Header.js';
import LevelUpCard from '../../components/LevelUpCard.js';
import PromptCard from '../../components/PromptCard.js';
import RecordsNotice from '../../components/RecordsNotice.js';
import Screen from '../../components/Screen.js';
import SettingsButton from '../../components/SettingsButton.js';
import Tile from '../../components/Tile.js';
import { selectDayPeriod } from '../../store/clockSlice.js';
import MoodCheckInCard from './components/MoodCheckInCard.js';
import ProgressSummary from './components/ProgressSummary.js';
import TodayRoutines from './components/TodayRoutines.js';
import TodayStepCard from './components/TodayStepCard.js';
import TrialNotice from './components/TrialNotice.js';

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dayPeriod = useSelector(selectDayPeriod);

  return (
    <Screen
      header={
        <Header
          title={t(`home.greeting.${dayPeriod}`)}
          leading="none"
          actions={<SettingsButton />}
        />
      }
      headerPanel={<ProgressSummary />}
    >
      <RecordsNotice />
      <TodayStepCard />
      <Grid>
        <Tile
          title={t('home.quickHelp.title')}
          subtitle={t('home.quickHelp.subtitle')}
          icon={Wind}
          isHighlighted
          onPress={() => navigation.navigate('QuickHelp')}
        />
        <Tile
          title={t('home.learn.title')}
          subtitle={t('home.learn.subtitle')}
          icon={Lightbulb}
          tone="confidence"
          onPress={() => navigation.navigate('Courses', { segment: 'learn' })}
        />
      </Grid>
      <LevelUpCard />
      <PromptCard caption={t('home.prompt.caption')} actionLabel={t('home.prompt.action')} />
      <TrialNotice />
      <MoodCheckInCard />
      <TodayRoutines />
    </Screen>
  );
};

export default HomeScreen;
