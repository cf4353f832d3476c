export const FOCUS_AREAS = ['stress', 'overthinking', 'confidence', 'emotions', 'social'];

export const TIP_AREAS = ['school', 'friends', 'home', 'online', 'sleep', 'feeling_off'];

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
