import colorSchemes from './colors.json' with { type: 'json' };

export const HEADING_FONT_FAMILY = 'Manrope-Bold';

/** Each reward theme replaces `brandGradient`. The keys are reward ids. */
export const REWARD_GRADIENTS = {
  dusk: ['#5B2BC4', '#B02A7A'],
  forest: ['#0B5D52', '#2F7431'],
  ember: ['#A3264B', '#B0470C'],
  graphite: ['#141A26', '#3D4A61'],
};

const OVERLAY_COLORS = {
  gradientPill: 'rgba(0, 0, 0, 0.24)',
  scrim: 'rgba(4, 10, 22, 0.6)',
};

const typography = {
  numeral: {
    fontFamily: HEADING_FONT_FAMILY,
    fontSize: 56,
    lineHeight: 68,
    fontVariant: ['tabular-nums'],
  },
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  reading: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
};

const spacing = {
  none: 0,
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  gutter: 20,
  section: 24,
  huge: 32,
};
const radii = { field: 12, row: 16, card: 24, pill: 28 };
const sizes = { touchTarget: 48, button: 56 };

/** Pairs of a foreground colour and its tinted background: one for each topic and each meaning. */
const createTones = (colors) => ({
  ...colors.topics,
  primary: { foreground: colors.primary, tint: colors.primaryTint },
  neutral: { foreground: colors.textSecondary, tint: colors.surfaceMuted },
  success: { foreground: colors.success, tint: colors.successTint },
  danger: { foreground: colors.danger, tint: colors.dangerTint },
  spark: { foreground: colors.sparkText, tint: colors.sparkTint },
  onGradient: { foreground: colors.onGradient, tint: OVERLAY_COLORS.gradientPill },
});

/** `colorScheme` is 'light' or 'dark'. `rewardThemeId` is a key of REWARD_GRADIENTS, or null. */
export function createTheme(colorScheme, rewardThemeId) {
  const baseColors = colorSchemes[colorScheme];
  const brandGradient = REWARD_GRADIENTS[rewardThemeId] ?? baseColors.brandGradient;
  const isDark = colorScheme === 'dark';
  return {
    isDark,
    colors: { ...baseColors, ...OVERLAY_COLORS, brandGradient },
    tones: createTones(baseColors),
    // A shadow is invisible on a dark background, so cards have an outline there.
    cardEdge: isDark
      ? { borderWidth: 1, borderColor: baseColors.divider }
      : { boxShadow: '0 2px 8px rgba(15, 27, 45, 0.07)' },
    typography,
    spacing,
    radii,
    sizes,
  };
}
