import type { ThemeColor } from '@/theme/theme';

export const TONE_COLORS = {
  accent: { background: 'accentContainer', foreground: 'accent' },
  neutral: { background: 'surfaceVariant', foreground: 'textMuted' },
  highlight: { background: 'highlightContainer', foreground: 'highlightText' },
  positive: { background: 'positiveContainer', foreground: 'positive' },
  negative: { background: 'negativeContainer', foreground: 'negative' },
} satisfies Record<string, { background: ThemeColor; foreground: ThemeColor }>;

export type Tone = keyof typeof TONE_COLORS;

export function getScoreTone(score: number): Tone {
  if (score === 0) {
    return 'neutral';
  }
  return score > 0 ? 'positive' : 'negative';
}
