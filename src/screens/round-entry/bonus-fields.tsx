import { without } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionGroup } from '@/components/option-group';
import { Text } from '@/components/primitives';
import { Section } from '@/components/section';
import { getDealFormat } from '@/domain/deck';
import type { PlayerWithInitials } from '@/domain/player-initials';
import {
  allowsSecondPoignee,
  type Bonuses,
  CHELEM_VALUES,
  PETIT_AU_BOUT_VALUES,
  POIGNEE_VALUES,
} from '@/domain/round';

import { MisereField } from './misere-field';

interface BonusFieldsProps {
  players: PlayerWithInitials[];
  bonuses: Bonuses;
  allowsMisere: boolean;
  /** Adds the second poignée, the chelem by the defence and the double Misère. */
  showsRareBonuses: boolean;
  onChange: (changes: Partial<Bonuses>) => void;
}

export function BonusFields({
  players,
  bonuses,
  allowsMisere,
  showsRareBonuses,
  onChange,
}: BonusFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { poigneeTrumpCounts } = getDealFormat(players.length);
  const poigneeOptions = POIGNEE_VALUES.map((value) => ({
    value,
    label: t(`tarot.poignees.${value}`),
    caption:
      value === 'none' ? undefined : t('tarot.trumpCount', { count: poigneeTrumpCounts[value] }),
  }));
  const chelemOptions = (showsRareBonuses ? CHELEM_VALUES : without(CHELEM_VALUES, 'defense')).map(
    (value) => ({
      value,
      label: t(`roundEntry.chelemLabels.${value}`),
      caption: value === 'none' ? undefined : t(`roundEntry.chelemCaptions.${value}`),
    }),
  );
  const misereProps = { players, miseres: bonuses.miseres, onChange };

  return (
    <>
      <OptionGroup
        label={t('tarot.petitAuBout')}
        options={PETIT_AU_BOUT_VALUES.map((value) => ({ value, label: t(`tarot.sides.${value}`) }))}
        value={bonuses.petitAuBout}
        onChange={(petitAuBout) => onChange({ petitAuBout })}
      />
      <OptionGroup
        label={t('roundEntry.poigneeAttack')}
        options={poigneeOptions}
        value={bonuses.poigneeAttack}
        onChange={(poigneeAttack) => onChange({ poigneeAttack })}
      />
      <OptionGroup
        label={t('roundEntry.poigneeDefense')}
        options={poigneeOptions}
        value={bonuses.poigneeDefense}
        onChange={(poigneeDefense) => onChange({ poigneeDefense })}
      />
      {showsRareBonuses &&
        (allowsSecondPoignee(bonuses) ? (
          <OptionGroup
            label={t('roundEntry.secondPoignee')}
            options={poigneeOptions}
            value={bonuses.secondPoignee}
            onChange={(secondPoignee) => onChange({ secondPoignee })}
          />
        ) : (
          <Section title={t('roundEntry.secondPoignee')} isDense>
            <Text variant="caption" paddingLeft="xs">
              {t('roundEntry.secondPoigneeHint')}
            </Text>
          </Section>
        ))}
      <OptionGroup
        label={t('tarot.chelem')}
        options={chelemOptions}
        maxColumnCount={4}
        value={bonuses.chelem}
        onChange={(chelem) => onChange({ chelem })}
      />
      {allowsMisere && <MisereField {...misereProps} label={t('tarot.misere')} misereCount={1} />}
      {allowsMisere && showsRareBonuses && (
        <MisereField {...misereProps} label={t('roundEntry.doubleMisere')} misereCount={2} />
      )}
    </>
  );
}
