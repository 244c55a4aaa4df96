import type {PaletteId} from '../types/settings';

export interface PaletteColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  accentSoft: string;
  onAccentSoft: string;
}

interface Palette {
  name: string;
  gradient: readonly [string, string];
  light: PaletteColors;
  dark: PaletteColors;
}

export const PALETTES: Record<PaletteId, Palette> = {
  harbor: {
    name: 'Harbor',
    gradient: ['#21b3c4', '#1d4ed8'],
    light: {
      background: '#f8fafc',
      surface: '#ffffff',
      surfaceMuted: '#f1f5f9',
      border: '#e5e7eb',
      text: '#111827',
      textMuted: '#5b6472',
      accent: '#1d4ed8',
      onAccent: '#ffffff',
      accentSoft: '#dbeafe',
      onAccentSoft: '#1e3a8a',
    },
    dark: {
      background: '#0a101c',
      surface: '#131c2e',
      surfaceMuted: '#1d283d',
      border: '#26334b',
      text: '#f1f5f9',
      textMuted: '#9aa8bd',
      accent: '#7cb1ff',
      onAccent: '#071630',
      accentSoft: '#1b3261',
      onAccentSoft: '#cfe2ff',
    },
  },
  forest: {
    name: 'Forest',
    gradient: ['#7fd8be', '#146c43'],
    light: {
      background: '#f5f9f5',
      surface: '#ffffff',
      surfaceMuted: '#ecf3ed',
      border: '#dde7df',
      text: '#12211a',
      textMuted: '#53655b',
      accent: '#146c43',
      onAccent: '#ffffff',
      accentSoft: '#d5efdf',
      onAccentSoft: '#0e4a2e',
    },
    dark: {
      background: '#09120e',
      surface: '#111e18',
      surfaceMuted: '#1a2b23',
      border: '#24392f',
      text: '#edf6f0',
      textMuted: '#98afa2',
      accent: '#5fd39a',
      onAccent: '#04210f',
      accentSoft: '#15402c',
      onAccentSoft: '#c4f1d8',
    },
  },
  ember: {
    name: 'Ember',
    gradient: ['#ffb45e', '#c2410c'],
    light: {
      background: '#fcf8f3',
      surface: '#ffffff',
      surfaceMuted: '#f7efe6',
      border: '#ece1d4',
      text: '#27190f',
      textMuted: '#6d5d50',
      accent: '#b63c0b',
      onAccent: '#ffffff',
      accentSoft: '#ffe5d2',
      onAccentSoft: '#7c2d12',
    },
    dark: {
      background: '#150e09',
      surface: '#211710',
      surfaceMuted: '#2e2118',
      border: '#3d2d21',
      text: '#faf1e9',
      textMuted: '#b8a493',
      accent: '#ffa05e',
      onAccent: '#2b1100',
      accentSoft: '#4d2710',
      onAccentSoft: '#ffdcc2',
    },
  },
  orchid: {
    name: 'Orchid',
    gradient: ['#e9a0c0', '#6d28d9'],
    light: {
      background: '#faf8fe',
      surface: '#ffffff',
      surfaceMuted: '#f3effb',
      border: '#e6e0f2',
      text: '#1c1530',
      textMuted: '#635b78',
      accent: '#6d28d9',
      onAccent: '#ffffff',
      accentSoft: '#ebe2ff',
      onAccentSoft: '#4c1d95',
    },
    dark: {
      background: '#0f0b1a',
      surface: '#1a1429',
      surfaceMuted: '#251d39',
      border: '#31284a',
      text: '#f4f0fd',
      textMuted: '#a9a0c2',
      accent: '#bda2ff',
      onAccent: '#1c0b45',
      accentSoft: '#36246a',
      onAccentSoft: '#e4d9ff',
    },
  },
  rose: {
    name: 'Rose',
    gradient: ['#ff9a8b', '#be185d'],
    light: {
      background: '#fdf7f8',
      surface: '#ffffff',
      surfaceMuted: '#faeef1',
      border: '#f0dfe3',
      text: '#2a1219',
      textMuted: '#735a61',
      accent: '#be185d',
      onAccent: '#ffffff',
      accentSoft: '#fde0eb',
      onAccentSoft: '#831843',
    },
    dark: {
      background: '#160b0f',
      surface: '#231319',
      surfaceMuted: '#311c24',
      border: '#412731',
      text: '#fceff3',
      textMuted: '#bd9fa9',
      accent: '#ff8fb5',
      onAccent: '#380619',
      accentSoft: '#541a31',
      onAccentSoft: '#ffd6e4',
    },
  },
  graphite: {
    name: 'Graphite',
    gradient: ['#a1a1aa', '#18181b'],
    light: {
      background: '#f7f7f8',
      surface: '#ffffff',
      surfaceMuted: '#f0f0f2',
      border: '#e4e4e7',
      text: '#111113',
      textMuted: '#5f5f68',
      accent: '#18181b',
      onAccent: '#ffffff',
      accentSoft: '#e4e4e7',
      onAccentSoft: '#18181b',
    },
    dark: {
      background: '#000000',
      surface: '#121214',
      surfaceMuted: '#1e1e21',
      border: '#2a2a2e',
      text: '#f5f5f6',
      textMuted: '#a1a1aa',
      accent: '#f4f4f5',
      onAccent: '#111113',
      accentSoft: '#303036',
      onAccentSoft: '#f4f4f5',
    },
  },
};
