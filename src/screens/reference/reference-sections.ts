import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import {
  CARD_RANK_DETAILS,
  CARD_RANKS,
  getDealFormat,
  OUDLER_POINTS,
  OUDLERS,
} from '@/domain/deck';
import { MAX_DEALT_PLAYER_COUNT } from '@/domain/limits';
import { MAX_POUSSE_MULTIPLIER } from '@/domain/pousse';
import { CHELEM_VALUES, OUDLER_COUNTS, POIGNEE_VALUES } from '@/domain/round';
import { getSelectableContracts } from '@/domain/round-draft';
import type { RuleSet } from '@/domain/rule-set';
import { describeContractValue } from '@/i18n/descriptions';
import { formatScore, type Formatters } from '@/i18n/formatters';

interface ReferenceContext {
  t: TFunction;
  formatters: Formatters;
  rules: RuleSet;
  dealtPlayerCount: number;
}

interface ReferenceSection {
  title: string;
  rows: { title: string; subtitle?: string; value: string }[];
  paragraphs: string[];
}

function buildThresholdSection({ t, rules }: ReferenceContext): ReferenceSection {
  return {
    title: t('rules.groups.thresholds'),
    rows: OUDLER_COUNTS.map((count) => ({
      title: t('tarot.oudlerCount', { count }),
      value: String(rules.thresholds[count]),
    })),
    paragraphs: [t('reference.thresholds')],
  };
}

function buildContractSection({ t, formatters, rules }: ReferenceContext): ReferenceSection {
  return {
    title: t('rules.groups.contracts'),
    rows: getSelectableContracts({ rules, recordedContract: null }).map((contract) => ({
      title: t(`tarot.contracts.${contract}`),
      subtitle: t(`reference.contracts.${contract}`),
      value: describeContractValue(formatters, contract, rules),
    })),
    paragraphs: compact([
      t(`reference.contracts.${rules.scoringMethod}`, {
        base: formatters.formatNumber(rules.base),
      }),
      rules.marginRoundingStep > 1 &&
        t('reference.contracts.rounding', { step: rules.marginRoundingStep }),
    ]),
  };
}

function buildBonusSection({
  t,
  formatters: { formatNumber },
  rules,
  dealtPlayerCount,
}: ReferenceContext): ReferenceSection {
  const { poigneeTrumpCounts } = getDealFormat(dealtPlayerCount);
  return {
    title: t('rules.groups.bonuses'),
    rows: compact([
      {
        title: t('tarot.petitAuBout'),
        subtitle: t(`reference.bonuses.petit.${rules.scoringMethod}`),
        value: formatNumber(rules.petitBonus),
      },
      rules.miseryEnabled && {
        title: t('tarot.misere'),
        subtitle: t('reference.bonuses.misere'),
        value: formatNumber(rules.miseryValue),
      },
      rules.pousseEnabled && {
        title: t('rules.pousseFactor'),
        subtitle: t('reference.bonuses.pousse', { limit: MAX_POUSSE_MULTIPLIER }),
        value: `×${rules.pousseFactor}`,
      },
      ...POIGNEE_VALUES.filter((poignee) => poignee !== 'none').map((poignee) => ({
        title: t(`tarot.poigneeNames.${poignee}`),
        subtitle: t('tarot.trumpCount', { count: poigneeTrumpCounts[poignee] }),
        value: formatNumber(rules.poignee[poignee]),
      })),
    ]),
    paragraphs: [t('reference.bonuses.poignee')],
  };
}

function buildChelemSection({ t, rules }: ReferenceContext): ReferenceSection {
  return {
    title: t('rules.groups.chelem'),
    rows: CHELEM_VALUES.filter((chelem) => chelem !== 'none').map((chelem) => ({
      title: t(`tarot.chelemNames.${chelem}`),
      value: formatScore(rules.chelem[chelem]),
    })),
    paragraphs: [t('reference.chelem')],
  };
}

function buildCardSection({ t, formatters: { formatNumber } }: ReferenceContext): ReferenceSection {
  const cardGroups = [
    { title: t('reference.cards.oudlers'), deckCount: OUDLERS.length, points: OUDLER_POINTS },
    ...CARD_RANKS.map((rank) => ({
      title: t(`tarot.cardRanks.${rank}`),
      ...CARD_RANK_DETAILS[rank],
    })),
  ];
  return {
    title: t('reference.cards.title'),
    rows: cardGroups.map(({ title, deckCount, points }) => ({
      title,
      subtitle: t('reference.cards.count', { count: deckCount }),
      value: formatNumber(points),
    })),
    paragraphs: [t('reference.cards.total')],
  };
}

function buildDealSection({ t, dealtPlayerCount }: ReferenceContext): ReferenceSection {
  const { handSize, chienSize } = getDealFormat(dealtPlayerCount);
  return {
    title: t('reference.deal.title', { count: dealtPlayerCount }),
    rows: [
      { title: t('reference.deal.hand'), value: String(handSize) },
      { title: t('reference.deal.chien'), value: String(chienSize) },
    ],
    paragraphs: [
      t(
        dealtPlayerCount === MAX_DEALT_PLAYER_COUNT
          ? 'reference.deal.partner'
          : 'reference.deal.alone',
      ),
    ],
  };
}

function buildPlaySection({ t }: ReferenceContext): ReferenceSection {
  return {
    title: t('reference.play.title'),
    rows: [],
    paragraphs: (['follow', 'overtrump', 'excuse', 'discard'] as const).map((key) =>
      t(`reference.play.${key}`),
    ),
  };
}

export function listReferenceSections(context: ReferenceContext): ReferenceSection[] {
  return [
    buildDealSection,
    buildThresholdSection,
    buildContractSection,
    buildBonusSection,
    buildChelemSection,
    buildCardSection,
    buildPlaySection,
  ].map((buildSection) => buildSection(context));
}
