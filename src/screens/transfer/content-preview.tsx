import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useBackHandler } from '@/components/use-back-handler';
import type { ImportContent } from '@/state/import-sources';

import { CsvPreview } from './csv-preview';
import { GamePreview } from './game-preview';
import { RestorePreview } from './restore-preview';

/** Shows what an import would do. Nothing is written until the user confirms. */
export function ContentPreview({
  content,
  onCancel,
}: {
  content: ImportContent;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  useBackHandler(onCancel);
  return (
    <Screen>
      <ScreenHeader
        title={t(content.kind === 'backup' ? 'transfer.restore.title' : 'transfer.import.title')}
        onNavigate={onCancel}
      />
      {content.kind === 'game' && <GamePreview transfer={content.transfer} isCsv={false} />}
      {content.kind === 'csv' && <CsvPreview sheet={content.sheet} />}
      {content.kind === 'backup' && <RestorePreview backup={content.backup} />}
    </Screen>
  );
}
