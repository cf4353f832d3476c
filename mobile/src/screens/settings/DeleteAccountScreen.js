import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import Notice from '../../components/Notice.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import { useFormAction } from '../../hooks/useFormAction.js';
import { confirmAccountDeletion, DELETION_KEYWORD } from '../../store/session/profileThunks.js';
import { selectIsSubscribed } from '../../store/subscription/subscriptionSelectors.js';
import LockCheck from '../appLock/components/LockCheck.js';
import DataLossCard from './components/DataLossCard.js';
import ManageSubscriptionRow from './components/ManageSubscriptionRow.js';

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSubscribed = useSelector(selectIsSubscribed);
  const [confirmationText, setConfirmationText] = useState('');
  const form = useFormAction(['confirmationText'], () =>
    dispatch(confirmAccountDeletion(confirmationText)),
  );

  return (
    <LockCheck>
      <Screen header={<Header title={t('account.deletion.title')} />}>
        <DataLossCard description={t('account.deletion.description')} />
        <Notice text={t('account.deletion.subscriptionNote')} tone="spark" />
        {isSubscribed && (
          <RowGroup>
            <ManageSubscriptionRow />
          </RowGroup>
        )}
        <Card>
          <TextField
            label={t('account.deletion.label', { keyword: DELETION_KEYWORD })}
            value={confirmationText}
            errorCode={form.getFieldErrorCode('confirmationText')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={setConfirmationText}
          />
          <ErrorNotice errorCode={form.formErrorCode} />
          <Button
            label={t('account.deletion.confirm')}
            variant="danger"
            isBusy={form.isPending}
            onPress={form.runAction}
          />
        </Card>
      </Screen>
    </LockCheck>
  );
};

export default DeleteAccountScreen;
