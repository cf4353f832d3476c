import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useErrorText } from '../hooks/useErrorText.js';
import AppText from './AppText.js';

/** The error below a field. It renders nothing when `errorCode` is null. */
const FieldError = ({ errorCode }) => {
  const errorText = useErrorText(errorCode);
  useAnnouncement(errorText);
  if (errorText === null) return null;

  return (
    <AppText role="alert" variant="detail" color="danger">
      {errorText}
    </AppText>
  );
};

export default FieldError;
