import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import BreathingEnding from './components/BreathingEnding.js';
import BreathingGuide from './components/BreathingGuide.js';
import { useBreathingTimer } from './hooks/useBreathingTimer.js';

const BreathingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const timer = useBreathingTimer();

  return (
    <Screen
      gradient="breathingGradient"
      header={<Header variant="onDark" leading="close" title={t('help.breathing.title')} />}
      pageKey={timer.isFinished ? 'ending' : 'guide'}
    >
      {timer.isFinished ? (
        <BreathingEnding onRepeat={timer.restartTimer} />
      ) : (
        <>
          <BreathingGuide timer={timer} />
          <Button
            label={t('help.breathing.grounding')}
            variant="onGradientText"
            onPress={() => navigation.replace('Grounding')}
          />
        </>
      )}
    </Screen>
  );
};

export default BreathingScreen;
