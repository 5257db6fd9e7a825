export type Tone = 'blue' | 'violet' | 'amber' | 'teal' | 'green' | 'red' | 'gray' | 'accent';

export interface ToneColors {
  foreground: string;
  tint: string;
}

/** The stops of a diagonal gradient, at 0%, 70% and 100%. */
export type GradientColors = readonly [string, string, string];

export const lightColors = {
  background: '#F5F6F8',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F2F5',
  surfaceRaised: '#FFFFFF',
  track: '#EBEDF1',
  border: '#E4E7EC',
  borderStrong: '#CDD2DA',
  text: '#101828',
  textSecondary: '#5B6474',
  brand: '#DA1C12',
  brandMuted: '#F6B8B4',
  onBrand: '#FFFFFF',
  onBrandOverlay: 'rgba(255, 255, 255, 0.18)',
  onBrandTrack: 'rgba(255, 255, 255, 0.3)',
  onBrandShade: 'rgba(0, 0, 0, 0.16)',
  badge: '#FF9F0A',
  onBadge: '#101828',
  banner: '#1D2939',
  backdrop: '#101828',
  photoBackdrop: '#000000',
  paper: '#FFFFFF',
  ink: '#101828',
  vehicleOutline: '#475467',
  vehicleGlass: '#E4EBF5',
  vehicleLamp: '#FBE3E1',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0E1116',
  surface: '#1A1F27',
  surfaceMuted: '#232A34',
  surfaceRaised: '#39424F',
  track: '#232A34',
  border: '#2B323D',
  borderStrong: '#434C5A',
  text: '#F2F4F7',
  textSecondary: '#A3ACBA',
  brand: '#E8392B',
  brandMuted: '#8F3B34',
  banner: '#2B323D',
  backdrop: '#000000',
  vehicleOutline: '#A3ACBA',
  vehicleGlass: '#2A3648',
  vehicleLamp: '#5E2420',
};

export const lightTones: Record<Tone, ToneColors> = {
  accent: { foreground: '#C8170E', tint: '#FFF1F0' },
  blue: { foreground: '#175CD3', tint: '#EAF2FF' },
  violet: { foreground: '#6938EF', tint: '#F2EEFF' },
  amber: { foreground: '#B54708', tint: '#FFF4E0' },
  teal: { foreground: '#0E7090', tint: '#E3F7FB' },
  green: { foreground: '#067647', tint: '#E5F8EC' },
  red: { foreground: '#B42318', tint: '#FEECEB' },
  gray: { foreground: '#475467', tint: '#F0F2F5' },
};

export const darkTones: Record<Tone, ToneColors> = {
  accent: { foreground: '#FF8A80', tint: '#3A1B1A' },
  blue: { foreground: '#8AB8FF', tint: '#17294A' },
  violet: { foreground: '#BDB4FE', tint: '#2A2150' },
  amber: { foreground: '#FEC84B', tint: '#3B2A0C' },
  teal: { foreground: '#67E3F9', tint: '#0D313C' },
  green: { foreground: '#75E0A7', tint: '#0D3323' },
  red: { foreground: '#FDA29B', tint: '#451A17' },
  gray: { foreground: '#C3CAD5', tint: '#2B323D' },
};

export const brandGradient: GradientColors = ['#B3120B', '#DA1C12', '#E0301E'];
export const darkHeaderGradient: GradientColors = ['#6E0D08', '#94130C', '#A5150D'];
