import { useTranslation } from 'react-i18next';

/** Returns the user's text for `errorCode`, or null when there is no error. */
export function useErrorText(errorCode) {
  const { t } = useTranslation();
  return errorCode ? t([`errors.${errorCode}`, 'errors.unexpected']) : null;
}
