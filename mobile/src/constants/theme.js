// Every colour, size and font of the app. LOOK.md explains their use.

export const colors = {
  background: '#020617',
  backgroundGradient: ['#020617', '#0f172a', '#1e293b'],
  heroGradient: ['#8b2fe6', '#6200ee'],
  bar: '#0a0e17',
  dialog: '#172033',
  card: 'rgba(255, 255, 255, 0.05)',
  control: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.2)',

  text: '#f8fafc',
  textSoft: '#cbd5e1',
  textMuted: '#94a3b8',

  primary: '#6200ee',
  primaryText: '#b388ff',
  primaryTint: 'rgba(98, 0, 238, 0.25)',
  value: '#03dac6',
  valueTint: 'rgba(3, 218, 198, 0.14)',
  accent: '#ffd700',
  accentTint: 'rgba(255, 215, 0, 0.08)',
  accentBorder: 'rgba(255, 215, 0, 0.35)',
  error: '#ff8a9b',
  errorTint: 'rgba(255, 138, 155, 0.1)',
  errorBorder: 'rgba(255, 138, 155, 0.4)',
};

export const padColors = {
  kick: '#ff5d5d',
  snare: '#4ade80',
  tom1: '#ffaa44',
  tom2: '#ff7ab8',
  tom3: '#c792ff',
  hihat: '#818cf8',
  crash: '#44aaff',
  ride: '#2dd4bf',
  aux: '#facc15',
};

export const bandColors = {
  low: '#ff5d5d',
  lowMid: '#ffaa44',
  highMid: '#4ade80',
  high: '#44aaff',
};

/** The disc behind each feature's icon. */
export const featureColors = {
  kits: '#6200ee',
  mixer: '#0d9488',
  effects: '#db2777',
  training: '#ea580c',
  library: '#2563eb',
  stage: '#9333ea',
  routing: '#16a34a',
  settings: '#475569',
};

export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 24 };

export const sizes = {
  touchTarget: 44,
  icon: 20,
  /** The widest a single column of content gets. */
  column: 720,
  tabletWidth: 768,
  largeTabletWidth: 1080,
  /** Below this height, the window is a phone on its side. */
  shortHeight: 500,
};

export const fonts = {
  regular: 'Montserrat_500Medium',
  bold: 'Montserrat_700Bold',
  heavy: 'Montserrat_900Black',
};
