import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectRecordsErrorCode } from '../store/recordsSlice.js';
import { loadHomeRecords, startNewJournal } from '../store/syncThunks.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import ConfirmSheet from './ConfirmSheet.js';

/** Explains why the encrypted records cannot be opened. It renders nothing while they can. */
const RecordsNotice = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorCode = useSelector(selectRecordsErrorCode);
  const [isConfirming, setIsConfirming] = useState(false);
  const areKeysMissing = errorCode === 'record_keys_missing';
  const textKey = areKeysMissing ? 'records.keysMissing' : 'records.unavailable';
  if (errorCode === null) return null;

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t(`${textKey}.title`)}
      </AppText>
      <AppText color="textSecondary">{t(`${textKey}.message`)}</AppText>
      <Button
        label={t('common.tryAgain')}
        variant="secondary"
        onPress={() => dispatch(loadHomeRecords())}
      />
      {areKeysMissing && (
        <Button
          label={t('records.newJournal.action')}
          variant="text"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('records.newJournal.title')}
          message={t('records.newJournal.message')}
          confirmLabel={t('records.newJournal.confirm')}
          confirmVariant="primary"
          onConfirm={() => dispatch(startNewJournal())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

export default RecordsNotice;
