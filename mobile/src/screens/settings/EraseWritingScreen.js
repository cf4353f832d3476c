import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { signOut } from '../../store/session/sessionThunks.js';
import LockCheck from '../appLock/components/LockCheck.js';
import DataLossCard from './components/DataLossCard.js';

const EraseWritingScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const erasure = useAsyncAction(() => dispatch(signOut({ shouldErase: true })));

  const footer = (
    <>
      <ErrorNotice errorCode={erasure.errorCode} />
      <Button
        label={t('account.erasure.confirm')}
        variant="danger"
        isBusy={erasure.isPending}
        onPress={erasure.runAction}
      />
    </>
  );

  return (
    <LockCheck>
      <Screen header={<Header title={t('account.signOut.title')} />} footer={footer}>
        <DataLossCard description={t('account.erasure.description')} />
        <Notice text={t('account.erasure.accountNote')} />
      </Screen>
    </LockCheck>
  );
};

export default EraseWritingScreen;
