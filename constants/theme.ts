const light = {
  page: '#FFFFFF',
  card: '#F9FAFB',
  fill: '#F3F4F6',
  border: '#EBECEF',
  outline: '#8992A0',
  scrim: 'rgba(0, 0, 0, 0.5)',
  text: '#111827',
  muted: '#636976',
  primary: '#164951',
  onPrimary: '#FFFFFF',
  gain: '#2F7A48',
  loss: '#CF1240',
  pending: '#996306',
  virtual: '#5B3FB5',
  tints: {
    text: '#F3F4F6',
    muted: '#F3F4F6',
    primary: '#E6EFF0',
    gain: '#E4F4EA',
    loss: '#FDE8ED',
    pending: '#FDF3E0',
    virtual: '#EFEBFC',
  },
  series: ['#164951', '#45B369', '#E0A030', '#4C8FD6', '#C8607F', '#8992A0'],
};

export type Palette = typeof light;
export type Tone = keyof Palette['tints'];

const dark: Palette = {
  page: '#1F2937',
  card: '#374151',
  fill: '#374151',
  border: '#4B5563',
  outline: '#7F8C9E',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F9FAFB',
  muted: '#B4BAC3',
  primary: '#6BC689',
  onPrimary: '#111827',
  gain: '#6BC689',
  loss: '#F79BB1',
  pending: '#F7AC2E',
  virtual: '#C4B5FD',
  tints: {
    text: '#2B3544',
    muted: '#2B3544',
    primary: '#25413F',
    gain: '#25413F',
    loss: '#443044',
    pending: '#413C30',
    virtual: '#373557',
  },
  series: ['#6BC689', '#5FB8C9', '#F7C05E', '#93A8F4', '#F79BB1', '#B4BAC3'],
};

export const PALETTES = { light, dark };
export const BRAND_COLORS = { background: '#164951', gate: '#FFFFFF', line: '#6BC689' };

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;
export const RADIUS = { small: 8, badge: 10, control: 14, card: 16, chip: 20, dialog: 22 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 480;

export const TYPE_SCALE = {
  hero: { size: 38, weight: 700 },
  figure: { size: 28, weight: 700 },
  title: { size: 24, weight: 600 },
  section: { size: 18, weight: 700 },
  header: { size: 17, weight: 600 },
  button: { size: 16, weight: 700 },
  input: { size: 16, weight: 500 },
  label: { size: 15, weight: 600 },
  body: { size: 14, weight: 400 },
  value: { size: 14, weight: 600 },
  chip: { size: 13, weight: 500 },
  caption: { size: 12, weight: 400 },
  badge: { size: 11, weight: 500 },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;
