import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { ChoiceList } from '@/components/choice-list';
import { Sheet } from '@/components/sheet';
import { type DateRange, type Period, PERIOD_PRESETS, resolveDateRange } from '@/domain/date-range';

import { DateRow } from '../shared/date-row';

interface PeriodSheetProps {
  period: Period;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, onChange, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const [customRange, setCustomRange] = useState<DateRange | null>(null);

  const applyPeriod = (newPeriod: Period): void => {
    onChange(newPeriod);
    onClose();
  };
  const selectKind = (kind: Period['kind']): void => {
    if (kind !== 'custom') {
      applyPeriod({ kind });
    } else {
      const now = Date.now();
      setCustomRange(
        period.kind === 'custom'
          ? period
          : { ...resolveDateRange({ kind: 'last3Months' }, now), endTime: now },
      );
    }
  };

  if (customRange) {
    return (
      <Sheet
        title={t('stats.periods.custom')}
        onClose={onClose}
        footer={
          <Button
            label={t('seating.apply')}
            onPress={() => applyPeriod({ ...customRange, kind: 'custom' })}
          />
        }
      >
        <RowGroup>
          <DateRow
            label={t('stats.startDate')}
            value={customRange.startTime}
            maximumValue={customRange.endTime}
            onChange={(startTime) => setCustomRange({ ...customRange, startTime })}
          />
          <DateRow
            label={t('stats.endDate')}
            value={customRange.endTime}
            minimumValue={customRange.startTime}
            onChange={(endTime) => setCustomRange({ ...customRange, endTime })}
          />
        </RowGroup>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('stats.period')} onClose={onClose}>
      <ChoiceList
        choices={[...PERIOD_PRESETS, 'custom' as const].map((value) => ({
          value,
          title: t(`stats.periods.${value}`),
        }))}
        value={period.kind}
        onChange={selectKind}
      />
    </Sheet>
  );
}
