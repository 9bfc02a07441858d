import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;

export const corner = { sm: 8, md: 10, lg: 12, panel: 16, dialog: 20, pill: 999 } as const;

export const touchTarget = 48;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  heading: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  figure: { fontSize: 20, lineHeight: 28, fontWeight: '800' },
  subtitle: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** Fills a phone and centres on a desk. */
export const readableColumn = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const satisfies ViewStyle;
