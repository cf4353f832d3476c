import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';

const CharacterCount = ({ length, limit }) => {
  const { t } = useTranslation();

  return (
    <AppText
      variant="caption"
      color={length > limit ? 'danger' : 'textSecondary'}
      maxFontSizeMultiplier={1.3}
    >
      {t('coach.characterCount', { length, limit })}
    </AppText>
  );
};

export default CharacterCount;
