import type {TextStyle} from 'react-native';

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const TYPOGRAPHY = {
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  sheetTitle: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  header: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  post: {fontSize: 17, lineHeight: 24, fontWeight: '400'},
  row: {fontSize: 16, lineHeight: 21, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  secondary: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  tab: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;
