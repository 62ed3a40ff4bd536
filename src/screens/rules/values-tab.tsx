import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { ButtonRow } from '@/components/list-row';
import { NumberRow } from '@/components/number-row';
import { Section } from '@/components/section';
import { listInvalidRulePaths } from '@/domain/rule-set';
import { useFormatters } from '@/i18n/formatters';

import { useFeatureLock } from '../shared/use-feature-lock';
import { listValueGroups, type ValueField } from './value-fields';
import type { RuleTabProps } from './variants-tab';

export function ValuesTab({ rules, onChange }: RuleTabProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isLocked, openPremium, getControlLabel } = useFeatureLock('customScoreValues');
  const invalidPaths = listInvalidRulePaths(rules);

  const renderField = ({
    path,
    title,
    value,
    range,
    scenario,
    applyValue,
  }: ValueField): ReactElement => {
    const subtitle = range === 'score' || range === 'threshold' ? undefined : t('rules.multiplier');
    return isLocked ? (
      <ButtonRow
        key={path}
        title={title}
        subtitle={subtitle}
        value={formatNumber(value)}
        accessibilityLabel={getControlLabel(`${title}, ${formatNumber(value)}`)}
        trailing={<Icon icon={Lock} color="textMuted" size={16} />}
        hasChevron={false}
        onPress={openPremium}
      />
    ) : (
      <NumberRow
        key={path}
        title={title}
        subtitle={subtitle}
        defaultValue={value}
        allowsNegative={range === 'score'}
        allowsDecimals={range === 'halfStepMultiplier'}
        errorMessage={invalidPaths.includes(path) ? t(`rules.ranges.${range}`) : null}
        onChange={(newValue) => onChange(applyValue(newValue), scenario)}
      />
    );
  };

  return listValueGroups(t, rules).map(({ title, fields }) => (
    <Section key={title} title={title}>
      <RowGroup>
        {fields
          .filter(({ isUnused, path }) => !isUnused || invalidPaths.includes(path))
          .map(renderField)}
      </RowGroup>
    </Section>
  ));
}
