export type Tone = 'neutral' | 'accent' | 'info' | 'progress' | 'warning' | 'success' | 'danger';

export interface ToneColours {
  /** A pale ground. */
  fill: string;
  /** Text and icons on `fill`, a card or the page. */
  ink: string;
  /** A strong ground under `onSolid`. */
  solid: string;
}

export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  /** A ground set into a card or the page: a switch's track, a skeleton. */
  well: string;
  edge: string;
  fieldEdge: string;
  ink: string;
  muted: string;
  accent: string;
  onSolid: string;
  band: string;
  bandTile: string;
  onBandMuted: string;
  scrim: string;
  tones: Record<Tone, ToneColours>;
}

export const lightPalette: Palette = {
  dark: false,
  page: '#f9fafb',
  card: '#ffffff',
  well: '#eceef1',
  edge: '#e6e6e6',
  fieldEdge: '#868e9b',
  ink: '#1f2937',
  muted: '#6b7280',
  accent: '#c00000',
  onSolid: '#ffffff',
  band: '#b91c1c',
  bandTile: 'rgba(255,255,255,0.14)',
  onBandMuted: '#fee2e2',
  scrim: 'rgba(0,0,0,0.5)',
  tones: {
    neutral: { fill: '#f3f4f6', ink: '#374151', solid: '#4b5563' },
    accent: { fill: '#fef2f2', ink: '#c00000', solid: '#c00000' },
    info: { fill: '#e0f2fe', ink: '#075985', solid: '#2563eb' },
    progress: { fill: '#fff7ed', ink: '#c2410c', solid: '#c2410c' },
    warning: { fill: '#fef3c7', ink: '#92400e', solid: '#b45309' },
    success: { fill: '#d1fae5', ink: '#065f46', solid: '#047857' },
    danger: { fill: '#fef2f2', ink: '#991b1b', solid: '#b91c1c' },
  },
};

export const darkPalette: Palette = {
  ...lightPalette,
  dark: true,
  page: '#111318',
  card: '#1b1e25',
  well: '#2a2f39',
  edge: '#2e333d',
  fieldEdge: '#7c8594',
  ink: '#f3f4f6',
  muted: '#a3abb8',
  accent: '#ff8f87',
  band: '#7f1d1d',
  scrim: 'rgba(0,0,0,0.7)',
  tones: {
    neutral: { fill: '#2a2f39', ink: '#d1d5db', solid: '#5b6472' },
    accent: { fill: '#431618', ink: '#ff8f87', solid: '#d42020' },
    info: { fill: '#0c2f47', ink: '#7dd3fc', solid: '#2563eb' },
    progress: { fill: '#40210e', ink: '#fdba74', solid: '#c2410c' },
    warning: { fill: '#3b2c0a', ink: '#fcd34d', solid: '#b45309' },
    success: { fill: '#0b3527', ink: '#6ee7b7', solid: '#047857' },
    danger: { fill: '#431618', ink: '#fca5a5', solid: '#d42020' },
  },
};
