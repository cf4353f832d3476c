export const FALLBACK_COUNTRY_CODE = 'ZZ';

/** Returns the country with `countryCode`, or the international fallback. */
export function findCountry(countries, countryCode) {
  return (
    countries.find((country) => country.code === countryCode) ??
    countries.find((country) => country.code === FALLBACK_COUNTRY_CODE)
  );
}
