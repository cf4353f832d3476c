import { addTags, validateTags } from '@stillspark/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import IconButton from '../../../components/IconButton.js';
import TextField from '../../../components/TextField.js';
import { toggleItem } from '../../../components/toggleItem.js';
import { selectRecentTags } from '../../../store/journal/journalSlice.js';

const RECENT_TAG_COUNT = 6;

/** `typedTag` is the text of the "New tag" field. `onChange` receives changes to both values. */
const TagPicker = ({ tags, typedTag, onChange }) => {
  const { t } = useTranslation();
  const recentTags = useSelector(selectRecentTags).slice(0, RECENT_TAG_COUNT);
  const [errorCode, setErrorCode] = useState(null);
  const suggestedTags = t('journal.editor.suggestedTags', { returnObjects: true });

  function applyValidChanges(changes) {
    const tagErrorCode = validateTags(changes.tags);
    setErrorCode(tagErrorCode);
    if (tagErrorCode === null) onChange(changes);
  }

  const addTypedTag = () => applyValidChanges({ tags: addTags(tags, typedTag), typedTag: '' });
  const toggleTag = (tag) => applyValidChanges({ tags: toggleItem(tags, tag) });

  return (
    <Card>
      <AppText variant="bodyStrong">{t('journal.editor.tags')}</AppText>
      <ChipGroup>
        {[...new Set([...suggestedTags, ...recentTags, ...tags])].map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isChecked={tags.includes(tag)}
            icon={tags.includes(tag) ? Check : undefined}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('journal.editor.newTag')}
        placeholder={t('journal.editor.newTagPlaceholder')}
        isLabelHidden
        autoCapitalize="none"
        enterKeyHint="done"
        value={typedTag}
        errorCode={errorCode}
        onChangeText={(text) => onChange({ typedTag: text })}
        onSubmitEditing={addTypedTag}
        trailingControl={
          <IconButton
            label={t('journal.editor.addTag')}
            icon={Plus}
            color="primary"
            onPress={addTypedTag}
          />
        }
      />
    </Card>
  );
};

export default TagPicker;
