import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ErrorNotice from '../../../components/ErrorNotice.js';
import Header from '../../../components/Header.js';
import Screen from '../../../components/Screen.js';
import { selectGraceExpiryCount, selectLock } from '../../../store/appLock/appLockSlice.js';
import { loadLock } from '../../../store/appLock/appLockThunks.js';
import PinLayout from './PinLayout.js';
import PinVerification from './PinVerification.js';

/**
 * Shows a PIN or biometric check in place of the screen in `children`, when a lock is set.
 * `userId` names an expired user whose lock applies; the default is the signed-in user.
 */
const LockCheck = ({ userId, children }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lock = useSelector((state) => selectLock(state, userId));
  const [errorCode, setErrorCode] = useState(null);
  // No lock screen protects an expired user, so that user's check lapses with the grace period.
  const checkId = useSelector((state) => (userId ? selectGraceExpiryCount(state) : 0));
  const [passedCheckId, setPassedCheckId] = useState(null);
  // A PIN that is set inside `children` starts no check.
  if (lock === null && passedCheckId !== checkId) setPassedCheckId(checkId);

  useEffect(() => {
    if (userId) dispatch(loadLock(userId)).catch((error) => setErrorCode(error.code));
  }, [dispatch, userId]);

  if (passedCheckId === checkId) return children;
  if (!lock) {
    return (
      <Screen header={<Header />}>
        <ErrorNotice errorCode={errorCode} />
      </Screen>
    );
  }
  return (
    <PinLayout title={t('appLock.check.title')} description={t('appLock.check.description')}>
      <PinVerification lock={lock} userId={userId} onSuccess={() => setPassedCheckId(checkId)} />
    </PinLayout>
  );
};

export default LockCheck;
