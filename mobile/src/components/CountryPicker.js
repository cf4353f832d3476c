import { FALLBACK_COUNTRY_CODE, findCountry, foldText } from '@stillspark/core';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectCountries } from '../store/content/contentSlice.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';
import RowGroup from './RowGroup.js';
import SelectField from './SelectField.js';
import Sheet from './Sheet.js';
import TextField from './TextField.js';

/** Returns the matching countries by name. The fallback always ends the list. */
function searchCountries(countries, query) {
  const matches = countries
    .filter((country) => country.code !== FALLBACK_COUNTRY_CODE)
    .filter((country) => foldText(`${country.name} ${country.code}`).includes(foldText(query)))
    .sort((first, second) => (foldText(first.name) < foldText(second.name) ? -1 : 1));
  return [...matches, findCountry(countries, FALLBACK_COUNTRY_CODE)];
}

const CountryPicker = ({ countryCode, onChange }) => {
  const { t } = useTranslation();
  const countries = useSelector(selectCountries);
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const selectedCountry = findCountry(countries, countryCode);

  function closePicker() {
    setIsOpen(false);
    setQuery('');
  }

  function chooseCountry(country) {
    onChange(country.code);
    closePicker();
  }

  return (
    <>
      <SelectField
        label={t('common.country')}
        valueText={selectedCountry.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.chooseCountry')} isFullHeight onClose={closePicker}>
          <TextField
            label={t('common.searchCountries')}
            placeholder={t('common.searchCountries')}
            isLabelHidden
            icon={Search}
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          <RowGroup>
            {searchCountries(countries, query).map((country) => (
              <ListRow
                key={country.code}
                role="radio"
                title={country.name}
                aria-checked={country === selectedCountry}
                trailing={country === selectedCountry && <Icon icon={Check} color="primary" />}
                onPress={() => chooseCountry(country)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
};

export default CountryPicker;
