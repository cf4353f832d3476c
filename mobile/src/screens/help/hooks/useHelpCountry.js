import { findCountry } from '@stillspark/core';
import { useDispatch, useSelector } from 'react-redux';

import { useDevice } from '../../../hooks/useDevice.js';
import { selectCountries } from '../../../store/content/contentSlice.js';
import { selectUser } from '../../../store/session/sessionSlice.js';
import { selectSettings, updateSettings } from '../../../store/settingsSlice.js';

/** The country whose helplines are shown: the chosen one, the account's, or the device's region. */
export function useHelpCountry() {
  const dispatch = useDispatch();
  const { getRegionCode } = useDevice();
  const countries = useSelector(selectCountries);
  const { helpCountryCode } = useSelector(selectSettings);
  const user = useSelector(selectUser);

  return {
    country: findCountry(countries, helpCountryCode ?? user?.country ?? getRegionCode()),
    // A choice that cannot be stored still applies until the app closes.
    changeCountry: (code) => dispatch(updateSettings({ helpCountryCode: code })).catch(() => {}),
  };
}
