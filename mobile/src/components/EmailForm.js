import Button from './Button.js';
import EmailField from './EmailField.js';
import ErrorNotice from './ErrorNotice.js';

/** An address with its submit button. `form` comes from `useFormAction([fieldName], …)`. */
const EmailForm = ({ form, fieldName = 'email', submitLabel, ...fieldProps }) => (
  <>
    <EmailField
      errorCode={form.getFieldErrorCode(fieldName)}
      returnKeyType="go"
      onSubmitEditing={() => form.runAction()}
      {...fieldProps}
    />
    <ErrorNotice errorCode={form.formErrorCode} />
    <Button label={submitLabel} isBusy={form.isPending} onPress={form.runAction} />
  </>
);

export default EmailForm;
