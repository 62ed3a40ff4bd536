import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGrid } from '@/components/option-group';
import type { GetPlayer } from '@/domain/player-lookup';
import { allowsMisere, type Bonuses, listPoignees } from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';
import { joinNames, NO_VALUE } from '@/i18n/formatters';

interface BonusChipsProps {
  rules: RuleSet;
  bonuses: Bonuses;
  getPlayer: GetPlayer;
  onPress: () => void;
}

const BONUS_NAMES = ['petitAuBout', 'poignee', 'chelem', 'misere'] as const;

export function BonusChips({ rules, bonuses, getPlayer, onPress }: BonusChipsProps): ReactElement {
  const { t } = useTranslation();
  const { petitAuBout, chelem, miseres } = bonuses;
  const captions = {
    petitAuBout: petitAuBout === 'none' ? '' : t(`tarot.sides.${petitAuBout}`),
    poignee: listPoignees(bonuses)
      .map((poignee) => t(`tarot.poignees.${poignee}`))
      .join(', '),
    chelem: chelem === 'none' ? '' : t(`roundEntry.chelemLabels.${chelem}`),
    misere: joinNames(uniq(miseres).map(getPlayer)),
  };
  const bonusNames = BONUS_NAMES.filter(
    (name) => name !== 'misere' || allowsMisere(bonuses, rules),
  );
  return (
    <OptionGrid
      label={t('roundEntry.bonuses')}
      role="button"
      options={bonusNames.map((name) => ({
        value: name,
        label: t(`tarot.${name}`),
        caption: captions[name] || NO_VALUE,
      }))}
      selectedValues={bonusNames.filter((name) => captions[name] !== '')}
      onPress={onPress}
    />
  );
}
