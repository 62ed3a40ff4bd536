import { type } from './arktype';

const scoreValueSchema = type('-1000 <= number.integer <= 1000');
const multiplierSchema = type('1 <= number.integer <= 20');
const halfStepMultiplierSchema = type('1 <= number <= 20').narrow((value) =>
  Number.isInteger(value * 2),
);
const thresholdSchema = type('0 <= number.integer <= 91');

export const ruleSetSchema = type({
  base: scoreValueSchema,
  multipliers: {
    petite: multiplierSchema,
    pousse: halfStepMultiplierSchema,
    garde: multiplierSchema,
    gardeSans: multiplierSchema,
    gardeContre: multiplierSchema,
  },
  thresholds: { 0: thresholdSchema, 1: thresholdSchema, 2: thresholdSchema, 3: thresholdSchema },
  petitBonus: scoreValueSchema,
  poignee: { simple: scoreValueSchema, double: scoreValueSchema, triple: scoreValueSchema },
  chelem: {
    announcedMade: scoreValueSchema,
    unannouncedMade: scoreValueSchema,
    announcedFailed: scoreValueSchema,
    defense: scoreValueSchema,
  },
  /** An all-passed round multiplies the next contract by `pousseFactor`. */
  pousseEnabled: 'boolean',
  pousseFactor: '2 <= number.integer <= 8',
  miseryEnabled: 'boolean',
  miseryValue: scoreValueSchema,
  maxDealtPlayerCount: '4 | 5',
  /** Offers the contract `pousse`. Unrelated to `pousseEnabled`. */
  pousseContractEnabled: 'boolean',
  marginRoundingStep: '1 | 5 | 10',
  scoringMethod: "'multiplier' | 'fixedValue'",
  contractValues: {
    petite: scoreValueSchema,
    pousse: scoreValueSchema,
    garde: scoreValueSchema,
    gardeSans: scoreValueSchema,
    gardeContre: scoreValueSchema,
  },
});

export type RuleSet = typeof ruleSetSchema.infer;

/** The values of the Fédération Française de Tarot, with every unofficial rule off. */
export const DEFAULT_RULE_SET: RuleSet = {
  base: 25,
  multipliers: { petite: 1, pousse: 1.5, garde: 2, gardeSans: 4, gardeContre: 6 },
  thresholds: { 0: 56, 1: 51, 2: 41, 3: 36 },
  petitBonus: 10,
  poignee: { simple: 20, double: 30, triple: 40 },
  chelem: { announcedMade: 400, unannouncedMade: 200, announcedFailed: -200, defense: -200 },
  pousseEnabled: false,
  pousseFactor: 2,
  miseryEnabled: false,
  miseryValue: 10,
  maxDealtPlayerCount: 5,
  pousseContractEnabled: false,
  marginRoundingStep: 1,
  scoringMethod: 'multiplier',
  contractValues: { petite: 10, pousse: 20, garde: 40, gardeSans: 80, gardeContre: 160 },
};

/** The dotted path of each value that is out of range, such as `multipliers.garde`. */
export function listInvalidRulePaths(rules: RuleSet): string[] {
  const schemaOutput = ruleSetSchema(rules);
  return schemaOutput instanceof type.errors
    ? schemaOutput.issues.map((issue) => issue.path.join('.'))
    : [];
}
