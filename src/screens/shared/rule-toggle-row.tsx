import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Hand from 'lucide-react-native/icons/hand';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/switch-row';
import type { RuleSet } from '@/domain/rule-set';
import { useFormatters } from '@/i18n/formatters';

const TOGGLE_ICONS = {
  pousseEnabled: ChevronsUp,
  miseryEnabled: Hand,
  pousseContractEnabled: ListPlus,
};

export interface RuleControlProps {
  rules: RuleSet;
  onChange: (rules: RuleSet) => void;
}

export function RuleToggleRow({
  field,
  rules,
  onChange,
}: RuleControlProps & { field: keyof typeof TOGGLE_ICONS }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <SwitchRow
      title={t(`rules.toggles.${field}.title`)}
      subtitle={t(`rules.toggles.${field}.subtitle`, {
        pousseFactor: formatNumber(rules.pousseFactor),
        miseryValue: formatNumber(rules.miseryValue),
      })}
      icon={TOGGLE_ICONS[field]}
      isOn={rules[field]}
      onChange={(isOn) => onChange({ ...rules, [field]: isOn })}
    />
  );
}
