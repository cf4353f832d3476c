export const FOCUS_AREAS = ['stress', 'overthinking', 'confidence', 'emotions', 'social'];

export const FALLBACK_COUNTRY_CODE = 'ZZ';

/** The Lucide icons that the app bundles for courses, articles and tips. */
export const CONTENT_ICON_NAMES = [
  'battery-low',
  'book-open',
  'brain',
  'clock',
  'cloud',
  'cloud-rain',
  'compass',
  'door-open',
  'eye',
  'flame',
  'graduation-cap',
  'heart',
  'house',
  'lightbulb',
  'list-checks',
  'messages-square',
  'mic',
  'moon',
  'mountain',
  'repeat',
  'shield',
  'smartphone',
  'sun',
  'user-round',
  'users',
  'wind',
  'zap',
];

/** Returns the country with `countryCode`, or the international fallback. */
export function findCountry(countries, countryCode) {
  return (
    countries.find((country) => country.code === countryCode) ??
    countries.find((country) => country.code === FALLBACK_COUNTRY_CODE)
  );
}
