import { useAsyncAction } from './useAsyncAction.js';

/**
 * `useAsyncAction` for a form. An error that names one of `fieldNames` belongs below that field,
 * and is returned by `getFieldErrorCode(fieldName)`. Any other error is `formErrorCode`.
 */
export function useFormAction(fieldNames, action) {
  const asyncAction = useAsyncAction(action);
  const { errorCode, errorField } = asyncAction;

  return {
    ...asyncAction,
    getFieldErrorCode: (fieldName) => (fieldName === errorField ? errorCode : null),
    formErrorCode: fieldNames.includes(errorField) ? null : errorCode,
  };
}
