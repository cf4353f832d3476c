import { useTranslation } from 'react-i18next';

import Header from '../../components/Header.js';
import LevelUpCard from '../../components/LevelUpCard.js';
import Screen from '../../components/Screen.js';
import SettingsButton from '../../components/SettingsButton.js';
import RoutinesLink from '../routines/components/RoutinesLink.js';
import LevelSummary from './components/LevelSummary.js';
import MoodSection from './components/MoodSection.js';
import RewardGallery from './components/RewardGallery.js';
import Statistics from './components/Statistics.js';

const ProgressScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen
      header={<Header title={t('progress.title')} leading="none" actions={<SettingsButton />} />}
      headerPanel={<LevelSummary />}
    >
      <LevelUpCard />
      <Statistics />
      <MoodSection />
      <RoutinesLink />
      <RewardGallery />
    </Screen>
  );
};

export default ProgressScreen;
