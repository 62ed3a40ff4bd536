export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F7F3EA',
  surface: '#FFFFFF',
  surfaceVariant: '#ECE6D8',
  border: '#E0D9C8',
  text: '#1C2420',
  textMuted: '#5F675F',
  highlightText: '#80600F',
  highlightContainer: '#F8EDCF',
  positive: '#16713F',
  positiveContainer: '#DDEBE2',
  negative: '#B3302B',
  onNegative: '#FFFFFF',
  negativeContainer: '#F9E4E0',
  snackbar: '#1C2420',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0F1513',
  surface: '#1A2320',
  surfaceVariant: '#242F2B',
  border: '#2C3934',
  text: '#F1EEE4',
  textMuted: '#A0ADA5',
  highlightText: '#E9C46A',
  highlightContainer: '#352D16',
  positive: '#72D69D',
  positiveContainer: '#1C3A2E',
  negative: '#FF9087',
  onNegative: '#35100D',
  negativeContainer: '#3B2220',
  snackbar: '#2C3934',
};

export const SCHEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Equal in both schemes and for every accent. */
export const FIXED_COLORS = {
  transparent: 'transparent',
  highlight: '#E9C46A',
  onHighlight: '#2A2008',
  onHeader: '#FBF7EC',
  onPlayerColor: '#FFFFFF',
  headerOverlay: 'rgba(255, 255, 255, 0.1)',
  headerOutline: 'rgba(255, 255, 255, 0.28)',
  scrim: 'rgba(8, 12, 10, 0.55)',
  cardStock: '#FFFDF6',
  cardInk: '#1C2420',
  cardTrim: '#C9A040',
};
