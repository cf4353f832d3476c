import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import TextField from '../../../components/TextField.js';

const SearchField = ({ query, onChange }) => {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('journal.search')}
      placeholder={t('journal.search')}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.5}
      enterKeyHint="search"
      value={query}
      onChangeText={onChange}
      trailingControl={
        query !== '' && (
          <IconButton
            label={t('journal.clearSearch')}
            icon={X}
            color="textMuted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
};

export default SearchField;
