import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useToast } from '../../../components/ToastProvider.js';
import { useFormAction } from '../../../hooks/useFormAction.js';

/** A form that dispatches `updateThunk`, then shows `successText` and closes its screen. */
export function useAccountForm({ fieldNames = [], updateThunk, successText }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  return useFormAction(fieldNames, async () => {
    await dispatch(updateThunk);
    showToast({ text: successText });
    if (navigation.isFocused()) navigation.goBack();
  });
}
