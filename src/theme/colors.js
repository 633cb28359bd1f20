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

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  inactiveControl: '#8C9384',
  background: '#F6F7F3',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEFE8',
  border: '#E0E3DA',
  text: '#11130F',
  textMuted: '#5A6054',
  primary: '#DDF23B',
  onPrimary: '#11130F',
  primaryText: '#4C5A00',
  primaryTint: '#F3FAC6',
  success: '#12703C',
  successTint: '#DDF5E6',
  warning: '#8A5200',
  warningTint: '#FFEFD2',
  error: '#B3261E',
  errorTint: '#FCE6E3',
  info: '#1558B0',
  infoTint: '#E1EDFD',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  inactiveControl: '#666D5E',
  background: '#090A08',
  surface: '#161814',
  surfaceMuted: '#23261F',
  border: '#2C3028',
  text: '#F6F7F3',
  textMuted: '#A5AC9D',
  primary: '#DDF23B',
  onPrimary: '#11130F',
  primaryText: '#DDF23B',
  primaryTint: '#292E10',
  success: '#55DB8E',
  successTint: '#122B1C',
  warning: '#FFB84D',
  warningTint: '#33250E',
  error: '#FF8A7E',
  errorTint: '#361714',
  info: '#82B6FF',
  infoTint: '#13233A',
};

export const SPORT_COLORS = {
  tennis: { court: '#238552', background: '#124D30' },
  pickleball: { court: '#2470D6', background: '#123C7A' },
  badminton: { court: '#7B4FD1', background: '#41257D' },
  tableTennis: { court: '#0C8091', background: '#074752' },
  squash: { court: '#CC4E2E', background: '#772713' },
};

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
