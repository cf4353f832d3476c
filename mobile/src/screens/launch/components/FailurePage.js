import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import Header from '../../../components/Header.js';
import Screen from '../../../components/Screen.js';

/** `textKey` has the texts `title` and `message`. */
const FailurePage = ({ textKey, onRetry }) => {
  const { t } = useTranslation();

  return (
    <Screen
      isCentered
      header={<Header variant="plain" leading="none" />}
      footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    >
      <EmptyState
        icon={CircleAlert}
        title={t(`${textKey}.title`)}
        description={t(`${textKey}.message`)}
      />
    </Screen>
  );
};

export default FailurePage;
