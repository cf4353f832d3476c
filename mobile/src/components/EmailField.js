import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import TextField from './TextField.js';

const EmailField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('auth.fields.email')}
      placeholder={t('auth.fields.emailPlaceholder')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default EmailField;
