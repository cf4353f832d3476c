import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import { appUnlocked, selectLock } from '../../store/appLock/appLockSlice.js';
import PinLayout from './components/PinLayout.js';
import PinResetNotice from './components/PinResetNotice.js';
import PinVerification from './components/PinVerification.js';

const LockScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lock = useSelector(selectLock);
  const isResetPending = lock.resetRequestTimestamp !== null;

  return (
    <PinLayout leading="none" title={t('appLock.enterPin')}>
      {isResetPending && <PinResetNotice lock={lock} />}
      <PinVerification lock={lock} onSuccess={() => dispatch(appUnlocked())} />
      <Row justify="space-evenly" isWrapping>
        <Button
          label={t('appLock.quickHelp')}
          variant="onGradientText"
          onPress={() => navigation.navigate('QuickHelp')}
        />
        {!isResetPending && (
          <Button
            label={t('appLock.reset.open')}
            variant="onGradientText"
            onPress={() => navigation.navigate('ResetPin')}
          />
        )}
      </Row>
    </PinLayout>
  );
};

export default LockScreen;
