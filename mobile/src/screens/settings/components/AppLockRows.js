import { useNavigation } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ErrorNotice from '../../../components/ErrorNotice.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { selectLock } from '../../../store/appLock/appLockSlice.js';
import {
  checkBiometricsAvailability,
  setIsBiometricsEnabled,
} from '../../../store/appLock/appLockThunks.js';
import SwitchRow from './SwitchRow.js';

const AppLockRows = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lock = useSelector(selectLock);
  const [hasBiometrics, setHasBiometrics] = useState(false);
  const disabling = useAsyncAction(() => dispatch(setIsBiometricsEnabled(false)));
  const pinTextKey = lock ? 'appLock.rows.changePin' : 'appLock.rows.setPin';

  useEffect(() => {
    dispatch(checkBiometricsAvailability()).then(setHasBiometrics);
  }, [dispatch]);

  const changeBiometrics = (isEnabled) =>
    isEnabled ? navigation.navigate('EnableBiometrics') : disabling.runAction();

  return (
    <>
      <RowGroup title={t('appLock.title')}>
        <ListRow
          title={t(`${pinTextKey}.title`)}
          detail={t(`${pinTextKey}.detail`)}
          icon={Lock}
          onPress={() => navigation.navigate('ChoosePin')}
        />
        {lock && (hasBiometrics || lock.isBiometricsEnabled) && (
          <SwitchRow
            title={t('appLock.biometrics.use')}
            icon={FingerprintPattern}
            value={lock.isBiometricsEnabled}
            onChange={changeBiometrics}
          />
        )}
        {lock && (
          <ListRow
            title={t('appLock.rows.remove')}
            icon={LockOpen}
            onPress={() => navigation.navigate('RemoveLock')}
          />
        )}
      </RowGroup>
      <ErrorNotice errorCode={disabling.errorCode} />
    </>
  );
};

export default AppLockRows;
