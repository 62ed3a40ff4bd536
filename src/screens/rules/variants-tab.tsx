import Equal from 'lucide-react-native/icons/equal';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { OptionGroup } from '@/components/option-group';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import type { RuleSet } from '@/domain/rule-set';

import { RuleToggleRow } from '../shared/rule-toggle-row';
import type { SampleScenario } from './sample-round';

export interface RuleTabProps {
  rules: RuleSet;
  /** `scenario` is a sample round that the changed rule affects. */
  onChange: (rules: RuleSet, scenario: SampleScenario) => void;
}

export function VariantsTab({ rules, onChange }: RuleTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('rules.groups.common')}>
        <RowGroup>
          <RuleToggleRow
            field="pousseEnabled"
            rules={rules}
            onChange={(newRules) => onChange(newRules, { followsPassedRound: true })}
          />
          <RuleToggleRow
            field="miseryEnabled"
            rules={rules}
            onChange={(newRules) => onChange(newRules, { hasMisere: true })}
          />
          <SwitchRow
            title={t('rules.toggles.fourHanded.title')}
            subtitle={t('rules.toggles.fourHanded.subtitle')}
            icon={Grid2x2}
            isOn={rules.maxDealtPlayerCount === 4}
            onChange={(isOn) =>
              onChange({ ...rules, maxDealtPlayerCount: isOn ? 4 : 5 }, { activePlayerCount: 5 })
            }
          />
        </RowGroup>
      </Section>
      <Section title={t('rules.groups.contracts')}>
        <RowGroup>
          <RuleToggleRow
            field="pousseContractEnabled"
            rules={rules}
            onChange={(newRules) =>
              onChange(newRules, newRules.pousseContractEnabled ? { contract: 'pousse' } : {})
            }
          />
          <SwitchRow
            title={t('rules.toggles.fixedValues.title')}
            subtitle={t('rules.toggles.fixedValues.subtitle')}
            icon={Equal}
            isOn={rules.scoringMethod === 'fixedValue'}
            onChange={(isOn) =>
              onChange({ ...rules, scoringMethod: isOn ? 'fixedValue' : 'multiplier' }, {})
            }
          />
        </RowGroup>
      </Section>
      <OptionGroup
        label={t('rules.rounding')}
        options={([1, 5, 10] as const).map((value) => ({
          value,
          label: value === 1 ? t('rules.noRounding') : t('rules.roundingStep', { step: value }),
        }))}
        value={rules.marginRoundingStep}
        onChange={(marginRoundingStep) => onChange({ ...rules, marginRoundingStep }, {})}
      />
    </>
  );
}
