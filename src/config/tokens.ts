// The server and the booking page read these too, so nothing is imported.

export type Scheme = 'light' | 'dark';

export type Tone = {
  /** Stripes, dots and charts; never under or as text. */
  vivid: string;
  /** A solid ground for `colors.onFill` text. */
  fill: string;
  /** The ground of a tag, an icon disc or a calendar block. */
  tint: string;
  /** The ground of a whole card. */
  wash: string;
  /** The outline of a tinted ground. */
  line: string;
  /** Readable on the tint, the wash, the page and the sky. */
  text: string;
};

function tone(
  vivid: string,
  fill: string,
  tint: string,
  wash: string,
  text: string,
): Tone {
  return {vivid, fill, tint, wash, line: `${vivid}4D`, text};
}

const lightHues = {
  green: tone('#34C759', '#1A7A38', '#DFF6E4', '#F3FCF5', '#14602B'),
  blue: tone('#007AFF', '#0062CC', '#D6EAFF', '#F0F7FF', '#0A4FA8'),
  orange: tone('#FF9500', '#A85400', '#FFEED6', '#FFF9F0', '#7A4100'),
  red: tone('#FF3B30', '#CC2418', '#FFE0DE', '#FFF3F3', '#A31A11'),
  slate: tone('#7C8BA1', '#566377', '#EAECF0', '#F7F8F9', '#3D4859'),
  violet: tone('#8B5CF6', '#6D3BDB', '#ECE5FE', '#F8F5FE', '#5B2BBF'),
  pink: tone('#EC4899', '#BE1D6E', '#FCE2EF', '#FEF4F9', '#9A1458'),
  teal: tone('#14B8B0', '#0B756F', '#D9F4F2', '#F1FBFA', '#095C58'),
  gold: tone('#E5B800', '#806600', '#FBF4D6', '#FDFBF0', '#655000'),
  brown: tone('#B9774B', '#8A5029', '#F4E9E2', '#FBF7F4', '#72401E'),
};

const darkHues: Hues = {
  green: tone('#34C759', '#34C759', '#1C4337', '#172A31', '#6FE08C'),
  blue: tone('#5AA9FF', '#5AA9FF', '#10325C', '#14243D', '#8CC4FF'),
  orange: tone('#FFA733', '#FFA733', '#483824', '#25262B', '#FFC069'),
  red: tone('#FF7067', '#FF7067', '#48242E', '#25202E', '#FFA099'),
  slate: tone('#A9B6C9', '#A9B6C9', '#2C3647', '#1C2636', '#CBD5E1'),
  violet: tone('#AE8DFA', '#AE8DFA', '#2F2C5A', '#1D223C', '#C9B3FD'),
  pink: tone('#F47DB8', '#F47DB8', '#442746', '#242135', '#F9A8D0'),
  teal: tone('#2DD0C7', '#2DD0C7', '#15404B', '#152937', '#6FE3DC'),
  gold: tone('#EBC733', '#EBC733', '#434024', '#24292B', '#F3DB73'),
  brown: tone('#D29B76', '#D29B76', '#393234', '#202430', '#E5BFA4'),
};

type Hues = typeof lightHues;

function tonesOf(hues: Hues) {
  return {
    accent: hues.green,
    info: hues.blue,
    warning: hues.orange,
    danger: hues.red,
    neutral: hues.slate,
    violet: hues.violet,
  };
}

export type ToneName = keyof ReturnType<typeof tonesOf>;

const memberHues = [
  'green',
  'blue',
  'pink',
  'orange',
  'violet',
  'teal',
  'brown',
  'gold',
] as const;

const light = {
  colors: {
    page: '#F5F7FA',
    card: '#FFFFFF',
    text: '#1A202C',
    muted: '#475569',
    placeholder: '#687589',
    border: '#E2E8F0',
    controlBorder: '#8894A6',
    onFill: '#FFFFFF',
    glass: 'rgba(255, 255, 255, 0.98)',
    sheen: 'rgba(255, 255, 255, 0.6)',
    edge: 'rgba(255, 255, 255, 0.9)',
    scrim: 'rgba(11, 18, 32, 0.5)',
  },
  tones: tonesOf(lightHues),
  members: memberHues.map(hue => lightHues[hue]),
};

export type Palette = typeof light;

const dark: Palette = {
  colors: {
    page: '#0B1220',
    card: '#151E2E',
    text: '#E8EDF5',
    muted: '#B4C0D1',
    placeholder: '#8F9DB2',
    border: '#273449',
    controlBorder: '#5F708A',
    onFill: '#0B1220',
    glass: 'rgba(27, 38, 58, 0.97)',
    sheen: 'rgba(255, 255, 255, 0.02)',
    edge: 'rgba(255, 255, 255, 0.07)',
    scrim: 'rgba(2, 5, 12, 0.7)',
  },
  tones: tonesOf(darkHues),
  members: memberHues.map(hue => darkHues[hue]),
};

export const palettes: Record<Scheme, Palette> = {light, dark};

/** A team larger than the palette starts over from its first colour. */
export function memberTone({members, tones}: Palette, index: number): Tone {
  return members[index % members.length] ?? tones.neutral;
}

export const scenery = {
  sky: ['#7FC0FA', '#E5F1FF', '#F9FAFE'],
  deepSky: ['#08356E', '#0D57AC', '#1767BF'],
  onDeepSky: '#FFFFFF',
  street: {
    farHill: '#E6F0FB',
    nearHill: '#E1F3E7',
    tree: '#C8E9D3',
    wall: '#FFFFFF',
    roof: '#CDDFF3',
    glass: '#D9EAFB',
    awning: '#BDE7CA',
    awningStripe: '#EFF9F2',
  },
  deepStreet: {
    farHill: '#125AAD',
    nearHill: '#083A78',
    tree: '#0B488F',
    wall: '#0A4387',
    roof: '#083A78',
    glass: '#F4D58D',
    awning: '#4FBF8B',
    awningStripe: '#CFE6F5',
  },
} as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {
  button: 10,
  input: 12,
  compact: 16,
  card: 20,
  pill: 999,
} as const;

export const sizes = {
  target: 44,
  input: 48,
  fab: 56,
  header: 60,
  tabBar: 60,
  dialog: 400,
  readable: 720,
  desk: 900,
} as const;

export const typeScale = {
  display: {fontSize: 26, lineHeight: 32, fontWeight: '800'},
  figure: {fontSize: 20, lineHeight: 26, fontWeight: '800'},
  name: {fontSize: 17, lineHeight: 22, fontWeight: '800'},
  title: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  input: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  button: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  item: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  strong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  hint: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  label: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  caption: {fontSize: 11, lineHeight: 14, fontWeight: '700'},
} as const;

/** Values for `boxShadow`, which React Native and CSS write alike. */
export const shadows = {
  card: '0 6px 20px rgba(30, 60, 90, 0.07)',
  raised: '0 2px 6px rgba(30, 60, 90, 0.16)',
  floating: '0 10px 22px rgba(30, 60, 90, 0.14)',
} as const;
