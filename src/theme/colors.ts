export type Tone = 'good' | 'caution' | 'danger' | 'unknown' | 'info';

interface ToneColors {
  /** Text and icons, on `background` or on a card. */
  foreground: string;
  background: string;
  /** Gauge rings and bars. Not for text. */
  ring: string;
}

const LIGHT_FLAT_COLORS = {
  text: '#212121',
  textSecondary: '#5B6470',
  background: '#EEF3F9',
  card: '#FFFFFF',
  tile: '#F3F6FA',
  divider: '#E1E7EF',
  outline: '#7A8492',
  backdrop: 'rgba(10, 14, 22, 0.6)',
  header: '#212121',
  headerEdge: '#E4E6F2',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CBD2DB',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E6F0FB',
  action: '#0B6BB8',
  onAction: '#FFFFFF',
  accent: '#00AEEF',
  accentLight: '#7FD8FA',
  prediction: '#AE1C8B',
  avatar: '#2F398F',
  onAvatar: '#FFFFFF',
  selected: '#212121',
  onSelected: '#FFFFFF',
  dangerFill: '#C2141F',
  onDangerFill: '#FFFFFF',
  compassNorth: '#FF6B72',
  mapBackground: '#F7F9FC',
  mapGrid: '#DFE5EE',
  mapRing: '#A3AEBD',
};

export type FlatColorName = keyof typeof LIGHT_FLAT_COLORS;
export type ColorName = FlatColorName | Tone;

export interface Colors extends Record<FlatColorName, string> {
  status: Record<Tone, ToneColors>;
  /** From top to bottom. `onGradient` text sits between the first two. */
  gradient: readonly [string, string, string];
  /** Chart lines, in order of use. */
  series: readonly [string, string, ...string[]];
}

export const LIGHT_COLORS: Colors = {
  ...LIGHT_FLAT_COLORS,
  status: {
    good: {foreground: '#007A5E', background: '#DFF5EC', ring: '#12B886'},
    caution: {foreground: '#8A5200', background: '#FFF0D1', ring: '#F2A93B'},
    danger: {foreground: '#C2141F', background: '#FDE7E8', ring: '#E5323D'},
    unknown: {foreground: '#5B6470', background: '#E7EBF0', ring: '#98A2B0'},
    info: {foreground: '#0B6BB8', background: '#E3F1FC', ring: '#00AEEF'},
  },
  gradient: ['#2F398F', '#0B6BB8', '#7FCDF2'],
  series: ['#0B6BB8', '#B85400', '#007A5E', '#6B3FC4', '#5B6470'],
};

export const DARK_COLORS: Colors = {
  text: '#F2F5F9',
  textSecondary: '#A7B1BF',
  background: '#0D1219',
  card: '#1A212B',
  tile: '#252E3B',
  divider: '#333E4D',
  outline: '#8591A1',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  header: '#07090D',
  headerEdge: '#46506B',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B9C2CE',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#D3E2F3',
  action: '#66BDF7',
  onAction: '#06233A',
  accent: '#00AEEF',
  accentLight: '#7FD8FA',
  prediction: '#F58AD9',
  avatar: '#414DB5',
  onAvatar: '#FFFFFF',
  selected: '#F2F5F9',
  onSelected: '#12171E',
  dangerFill: '#D2232E',
  onDangerFill: '#FFFFFF',
  compassNorth: '#FF6B72',
  mapBackground: '#111821',
  mapGrid: '#222C39',
  mapRing: '#566377',
  status: {
    good: {foreground: '#5FDDB4', background: '#11382E', ring: '#2CCB9A'},
    caution: {foreground: '#FFC668', background: '#3F2E0F', ring: '#F2A93B'},
    danger: {foreground: '#FF9A9F', background: '#481A1F', ring: '#F4555F'},
    unknown: {foreground: '#B2BBC8', background: '#2E3744', ring: '#778394'},
    info: {foreground: '#7CC7F9', background: '#12324B', ring: '#00AEEF'},
  },
  gradient: ['#1D2468', '#0A4679', '#0F3350'],
  series: ['#66BDF7', '#FFAB66', '#5FDDB4', '#BFA3FF', '#A7B1BF'],
};

const isTone = (colors: Colors, name: ColorName): name is Tone =>
  name in colors.status;

/** A tone resolves to its foreground color. */
export const resolveColor = (colors: Colors, name: ColorName): string =>
  isTone(colors, name) ? colors.status[name].foreground : colors[name];
