/** Pairs of colour names with at least 4.5:1 contrast, for pills, tiles and banners. */
export const TONES = {
  primary: { background: 'primaryTint', foreground: 'primaryText' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
  info: { background: 'infoTint', foreground: 'info' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  accent: { background: 'primary', foreground: 'onPrimary' },
  inverse: { background: 'text', foreground: 'background' },
  overlay: { background: 'sportOverlay', foreground: 'onSport' },
};
