import { uniq } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/primitives';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { useBackHandler } from '@/components/use-back-handler';
import { allowsMisere, type Bonuses, type Lineup } from '@/domain/round';
import type { RuleSet } from '@/domain/rule-set';

import { BonusFields } from './bonus-fields';
import { BreakdownCard } from './breakdown-card';
import type { ContractPreview } from './draft-preview';
import type { RoundEntry, UpdateDraft } from './round-entry';

interface BonusViewProps {
  entry: RoundEntry;
  lineup: Lineup;
  rules: RuleSet;
  bonuses: Bonuses;
  /** `null` while the round is incomplete. */
  preview: ContractPreview | null;
  revealsBreakdown: boolean;
  onUpdateDraft: UpdateDraft;
  onClose: () => void;
}

function hasRareBonus({ secondPoignee, chelem, miseres }: Bonuses): boolean {
  return secondPoignee !== 'none' || chelem === 'defense' || uniq(miseres).length < miseres.length;
}

export function BonusView({
  entry,
  lineup,
  rules,
  bonuses,
  preview,
  revealsBreakdown,
  onUpdateDraft,
  onClose,
}: BonusViewProps): ReactElement {
  const { t } = useTranslation();
  const [showsRareBonuses, setShowsRareBonuses] = useState(() => hasRareBonus(bonuses));
  useBackHandler(onClose);
  return (
    <>
      <ScreenHeader
        title={t('roundEntry.bonusesTitle', { roundNumber: entry.roundNumber })}
        onNavigate={onClose}
      >
        {!showsRareBonuses && (
          <Button
            label={t('roundEntry.rareBonuses')}
            icon={Plus}
            variant="text"
            isCompact
            onPress={() => setShowsRareBonuses(true)}
          />
        )}
      </ScreenHeader>
      <ScrollContent revealsEnd={revealsBreakdown}>
        <BonusFields
          players={lineup.dealtPlayerIds.map(entry.getPlayer)}
          bonuses={bonuses}
          allowsMisere={allowsMisere(bonuses, rules)}
          showsRareBonuses={showsRareBonuses}
          onChange={(changes) =>
            onUpdateDraft((draft) => ({ ...draft, bonuses: { ...draft.bonuses, ...changes } }))
          }
        />
        <Section title={t('roundEntry.breakdown.title')} isDense>
          {preview ? (
            <BreakdownCard preview={preview} rules={rules} getPlayer={entry.getPlayer} />
          ) : (
            <Card>
              <Text variant="paragraph">{t('roundEntry.breakdown.incomplete')}</Text>
            </Card>
          )}
        </Section>
      </ScrollContent>
    </>
  );
}
