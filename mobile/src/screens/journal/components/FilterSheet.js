import { MOODS } from '@stillspark/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Sheet from '../../../components/Sheet.js';
import { collectTags } from '../../../store/journal/searchThunks.js';

const FilterSheet = ({ criteria, onChange, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [tags, setTags] = useState([]);
  const [errorCode, setErrorCode] = useState(null);

  useEffect(() => {
    const abortController = new AbortController();
    dispatch(collectTags({ signal: abortController.signal, onTags: setTags })).catch((error) =>
      setErrorCode(error.code),
    );
    return () => abortController.abort();
  }, [dispatch]);

  const renderOption = (field, value, label) => (
    <Chip
      key={value}
      role="checkbox"
      label={label}
      isChecked={criteria[field] === value}
      onPress={() => onChange({ [field]: criteria[field] === value ? null : value })}
    />
  );

  return (
    <Sheet title={t('journal.filters.title')} onClose={onClose}>
      <AppText variant="bodyStrong">{t('journal.filters.mood')}</AppText>
      <ChipGroup>
        {MOODS.map((mood) => renderOption('mood', mood, t(`common.moods.${mood}`)))}
      </ChipGroup>
      <AppText variant="bodyStrong">{t('journal.filters.tag')}</AppText>
      <ChipGroup>{tags.map((tag) => renderOption('tag', tag, tag))}</ChipGroup>
      {tags.length === 0 && <AppText color="textSecondary">{t('journal.filters.noTags')}</AppText>}
      <ErrorNotice errorCode={errorCode} />
      <Button label={t('journal.filters.show')} onPress={onClose} />
    </Sheet>
  );
};

export default FilterSheet;
