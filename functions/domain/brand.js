// The colours and court drawings that the app, the emails and the web pages share.

export const LIGHT_PALETTE = {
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

export const DARK_PALETTE = {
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

/** Each court to scale, 200 units long and centred on the origin. */
export const COURTS = {
  tennis: {
    halfWidth: 46.2,
    hasNet: true,
    lines: 'M-100 -34.7H100M-100 34.7H100M-53.8 -34.7V34.7M53.8 -34.7V34.7M-53.8 0H53.8',
  },
  pickleball: {
    halfWidth: 45.5,
    hasNet: true,
    lines: 'M-31.8 -45.5V45.5M31.8 -45.5V45.5M-100 0H-31.8M31.8 0H100',
  },
  badminton: {
    halfWidth: 45.5,
    hasNet: true,
    lines:
      'M-100 -38.7H100M-100 38.7H100M-88.7 -45.5V45.5M88.7 -45.5V45.5' +
      'M-29.6 -45.5V45.5M29.6 -45.5V45.5M-100 0H-29.6M29.6 0H100',
  },
  tableTennis: { halfWidth: 55.7, hasNet: true, lines: 'M-100 0H100' },
  squash: {
    halfWidth: 65.6,
    hasNet: false,
    lines: 'M-12.6 -65.6V65.6M-100 0H-12.6M-45.4 -65.6V-32.8H-12.6M-45.4 65.6V32.8H-12.6',
  },
};
