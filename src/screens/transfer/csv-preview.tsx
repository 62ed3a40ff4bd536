import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { RowGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { OptionGroup } from '@/components/option-group';
import { Text } from '@/components/primitives';
import { ScrollContent } from '@/components/scroll-content';
import { convertScoreSheet, type ScoreSheet, type ScoreSheetOptions } from '@/state/import-sources';

import { DateRow } from '../shared/date-row';
import { GamePreview } from './game-preview';

export function CsvPreview({ sheet }: { sheet: ScoreSheet }): ReactElement {
  const { t } = useTranslation();
  const [createdAt, setCreatedAt] = useState(Date.now);
  const [rowMode, setRowMode] = useState<ScoreSheetOptions['rowMode']>('deltas');
  const transfer = convertScoreSheet(sheet, { rowMode, createdAt });

  const hasTotalRow = sheet.unlabelledTotalRow
    ? rowMode === 'deltas'
    : sheet.totalRowNumber !== null;

  const rowModeField = sheet.isPlain && (
    <OptionGroup
      label={t('transfer.preview.rowMode')}
      options={(['deltas', 'runningTotals'] as const).map((value) => ({
        value,
        label: t(`transfer.preview.rowModes.${value}`),
      }))}
      value={rowMode}
      onChange={setRowMode}
    />
  );

  if (!transfer.ok) {
    return (
      <ScrollContent reachesBottomEdge>
        <EmptyState
          icon={FileX}
          title={t('transfer.preview.invalidSheetTitle')}
          message={t('transfer.preview.invalidSheetMessage')}
        >
          <ErrorBanner error={transfer.error} />
          {rowModeField}
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <GamePreview
      transfer={transfer.value}
      isCsv
      newGameFields={
        <RowGroup>
          <DateRow label={t('transfer.preview.date')} value={createdAt} onChange={setCreatedAt} />
        </RowGroup>
      }
    >
      {rowModeField}
      {hasTotalRow && (
        <Text variant="caption" paddingHorizontal="xs">
          {t('transfer.preview.totalRow', { rowNumber: sheet.totalRowNumber })}
        </Text>
      )}
    </GamePreview>
  );
}
