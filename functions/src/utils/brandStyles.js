// The app's colours for emails and the invite page. A deployment cannot import from outside functions/.

export const LIGHT_COLORS = {
  background: '#F6F7F3',
  surface: '#FFFFFF',
  border: '#E0E3DA',
  text: '#11130F',
  textMuted: '#5A6054',
  primary: '#DDF23B',
  onPrimary: '#11130F',
  primaryTint: '#F3FAC6',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: '#090A08',
  surface: '#161814',
  border: '#2C3028',
  text: '#F6F7F3',
  textMuted: '#A5AC9D',
  primaryTint: '#292E10',
};

export const FONT_FAMILY = "Outfit, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
