import { type } from './arktype';
import { DEFAULT_RULE_SET, ruleSetSchema } from './rule-set';

export const ACCENT_NAMES = ['green', 'blue', 'burgundy', 'violet', 'copper', 'slate'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const POINTS_MODES = ['points', 'margin', 'cards'] as const;
export type PointsMode = (typeof POINTS_MODES)[number];

export const settingsSchema = type({
  language: "'system' | 'fr' | 'en'",
  /** `dynamic` is the system colour of Android 12 and later. */
  theme: type.enumerated(...ACCENT_NAMES, 'dynamic'),
  darkMode: "'system' | 'on' | 'off'",
  defaultRules: ruleSetSchema,
  /** Affects the table drawing only. */
  dealDirection: "'clockwise' | 'counterclockwise'",
  pointsMode: type.enumerated(...POINTS_MODES),
  scoreboardMode: "'deltas' | 'runningTotals'",
});

export type Settings = typeof settingsSchema.infer;

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'green',
  darkMode: 'system',
  defaultRules: DEFAULT_RULE_SET,
  dealDirection: 'clockwise',
  pointsMode: 'points',
  scoreboardMode: 'deltas',
};
