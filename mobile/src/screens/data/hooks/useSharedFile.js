import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { shareDocument } from '../../../store/dataTransferThunks.js';
import { useTransfer } from './useTransfer.js';

/**
 * `shareFile` writes a file with the thunk `createFile` on its first call, and opens the share sheet
 * on each. `file` is the thunk's result, or null until it has one.
 */
export function useSharedFile(createFile, argument) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { fraction, runTransfer } = useTransfer();
  const [file, setFile] = useState(null);

  const { runAction: shareFile, errorCode } = useAsyncAction(async () => {
    const sharedFile = file ?? (await runTransfer(createFile, argument));
    setFile(sharedFile);
    // The user may have opened Help resources while the file was being written.
    if (navigation.isFocused()) await dispatch(shareDocument(sharedFile.document));
  });

  return { file, fraction, errorCode, shareFile };
}
