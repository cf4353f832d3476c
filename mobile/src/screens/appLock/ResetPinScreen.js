import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Card from '../../components/Card.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import PageTitle from '../../components/PageTitle.js';
import ReauthenticationForm from '../../components/ReauthenticationForm.js';
import Screen from '../../components/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { requestPinReset } from '../../store/appLock/appLockThunks.js';

const ResetPinScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useAsyncAction(async () => {
    await dispatch(requestPinReset());
    navigation.popTo('Lock');
  });

  return (
    <Screen header={<Header title={t('appLock.reset.title')} />}>
      <PageTitle title={t('appLock.reset.heading')} description={t('appLock.reset.description')} />
      <ErrorNotice errorCode={request.errorCode} onRetry={request.runAction} />
      <Card>
        <ReauthenticationForm onSuccess={request.runAction} />
      </Card>
    </Screen>
  );
};

export default ResetPinScreen;
