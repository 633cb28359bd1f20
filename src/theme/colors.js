import { DARK_PALETTE, LIGHT_PALETTE } from '@courtfolk/functions/domain';

/** Colours that sit on a sport's colour, an avatar or a QR code, and so ignore the appearance. */
const FIXED_COLORS = {
  onSport: '#FFFFFF',
  onSportMuted: 'rgba(255, 255, 255, 0.88)',
  sportControl: 'rgba(255, 255, 255, 0.16)',
  sportOverlay: '#161814',
  artBackground: '#090A08',
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.22)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = { ...FIXED_COLORS, ...LIGHT_PALETTE };

export const DARK_COLORS = { ...FIXED_COLORS, ...DARK_PALETTE };

export const AVATAR_COLORS = ['#FFD9A8', '#BFE8D0', '#C9DCFF', '#E6D2FF', '#FFCFC9', '#BDEBF0', '#EEF2A6'];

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
