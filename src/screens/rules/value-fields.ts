import type { TFunction } from 'i18next';

import { CHELEM_VALUES, CONTRACTS, OUDLER_COUNTS, POIGNEE_VALUES } from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';

import type { SampleScenario } from './sample-round';

/** One number of a rule set. */
interface ValueBinding {
  /** As returned by `listInvalidRulePaths`. */
  path: string;
  value: number;
  applyValue: (value: number) => RuleSet;
}

export interface ValueField extends ValueBinding {
  title: string;
  range: 'score' | 'multiplier' | 'halfStepMultiplier' | 'threshold' | 'pousseFactor';
  scenario: SampleScenario;
  /** The variant that uses the value is off. */
  isUnused?: boolean;
}

type NestedGroup = 'multipliers' | 'contractValues' | 'thresholds' | 'poignee' | 'chelem';

const CHELEM_SAMPLE_CARDS = {
  announcedMade: { oudlers: 3, takerPoints: 91 },
  unannouncedMade: { oudlers: 3, takerPoints: 91 },
  announcedFailed: { oudlers: 3, takerPoints: 85 },
  defense: { oudlers: 0, takerPoints: 0 },
} as const;

function bindValue(
  rules: RuleSet,
  key: 'base' | 'petitBonus' | 'miseryValue' | 'pousseFactor',
): ValueBinding {
  return { path: key, value: rules[key], applyValue: (value) => ({ ...rules, [key]: value }) };
}

function bindNestedValue<Group extends NestedGroup>(
  rules: RuleSet,
  group: Group,
  key: keyof RuleSet[Group],
): ValueBinding {
  const groupValues: object = rules[group];
  return {
    path: `${group}.${String(key)}`,
    value: Number(rules[group][key]),
    applyValue: (value) => ({ ...rules, [group]: { ...groupValues, [key]: value } }),
  };
}

function listContractFields(t: TFunction, rules: RuleSet): ValueField[] {
  const isFixedValue = rules.scoringMethod === 'fixedValue';
  const contractFields = CONTRACTS.flatMap((contract): ValueField[] => {
    const sharedFields = { title: t(`tarot.contracts.${contract}`), scenario: { contract } };
    const isOff = contract === 'pousse' && !rules.pousseContractEnabled;
    return [
      {
        ...sharedFields,
        ...bindNestedValue(rules, 'multipliers', contract),
        range: contract === 'pousse' ? 'halfStepMultiplier' : 'multiplier',
        isUnused: isOff || isFixedValue,
      },
      {
        ...sharedFields,
        ...bindNestedValue(rules, 'contractValues', contract),
        range: 'score',
        isUnused: isOff || !isFixedValue,
      },
    ];
  });
  return [
    {
      ...bindValue(rules, 'base'),
      title: t('rules.base'),
      range: 'score',
      scenario: {},
      isUnused: isFixedValue,
    },
    ...contractFields,
  ];
}

function listThresholdFields(t: TFunction, rules: RuleSet): ValueField[] {
  return OUDLER_COUNTS.map((oudlers) => ({
    ...bindNestedValue(rules, 'thresholds', `${oudlers}`),
    title: t('tarot.oudlerCount', { count: oudlers }),
    range: 'threshold',
    scenario: { oudlers },
  }));
}

function listBonusFields(t: TFunction, rules: RuleSet): ValueField[] {
  const poigneeFields = POIGNEE_VALUES.filter((poignee) => poignee !== 'none').map(
    (poignee): ValueField => ({
      ...bindNestedValue(rules, 'poignee', poignee),
      title: t(`tarot.poigneeNames.${poignee}`),
      range: 'score',
      scenario: { poigneeAttack: poignee },
    }),
  );
  return [
    {
      ...bindValue(rules, 'petitBonus'),
      title: t('tarot.petitAuBout'),
      range: 'score',
      scenario: { petitAuBout: 'attack' },
    },
    ...poigneeFields,
    {
      ...bindValue(rules, 'miseryValue'),
      title: t('tarot.misere'),
      range: 'score',
      scenario: { hasMisere: true },
      isUnused: !rules.miseryEnabled,
    },
    {
      ...bindValue(rules, 'pousseFactor'),
      title: t('rules.pousseFactor'),
      range: 'pousseFactor',
      scenario: { followsPassedRound: true },
      isUnused: !rules.pousseEnabled,
    },
  ];
}

function listChelemFields(t: TFunction, rules: RuleSet): ValueField[] {
  return CHELEM_VALUES.filter((chelem) => chelem !== 'none').map((chelem) => ({
    ...bindNestedValue(rules, 'chelem', chelem),
    title: t(`tarot.chelemNames.${chelem}`),
    range: 'score',
    scenario: { chelem, ...CHELEM_SAMPLE_CARDS[chelem] },
  }));
}

export function listValueGroups(
  t: TFunction,
  rules: RuleSet,
): { title: string; fields: ValueField[] }[] {
  return [
    { title: t('rules.groups.contracts'), fields: listContractFields(t, rules) },
    { title: t('rules.groups.thresholds'), fields: listThresholdFields(t, rules) },
    { title: t('rules.groups.bonuses'), fields: listBonusFields(t, rules) },
    { title: t('rules.groups.chelem'), fields: listChelemFields(t, rules) },
  ];
}
