import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import { launchApp } from '../../store/lifecycleThunks.js';

const LaunchFailedScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Screen
      isCentered
      header={<Header variant="plain" leading="none" />}
      footer={<Button label={t('common.tryAgain')} onPress={() => dispatch(launchApp())} />}
    >
      <EmptyState
        icon={CircleAlert}
        title={t('common.launchFailed.title')}
        description={t('common.launchFailed.message')}
      />
    </Screen>
  );
};

export default LaunchFailedScreen;
