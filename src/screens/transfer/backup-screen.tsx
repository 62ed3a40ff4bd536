import { useSetAtom } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { useToast } from '@/components/toast';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { createFailure } from '@/domain/result';
import { useFormatters } from '@/i18n/formatters';
import { shareBackupAtom } from '@/state/backup';
import type { DamagedGame } from '@/state/games';

import { ContentPreview } from './content-preview';
import { useImportSource } from './use-import-source';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
  const { handleResult } = useToast();
  const { runningTaskName, runTask } = useExclusiveTask<'backup'>();
  const shareBackup = useSetAtom(shareBackupAtom);
  const source = useImportSource();
  const [damagedGames, setDamagedGames] = useState<DamagedGame[]>([]);
  const createBackup = (options: { omitsDamagedGames: boolean }): void =>
    runTask('backup', async () => {
      setDamagedGames([]);
      const result = await shareBackup(options);
      if (result.ok) {
        handleResult(result);
      } else if (result.error.kind === 'damagedGames') {
        setDamagedGames(result.error.games);
      } else {
        handleResult(createFailure(result.error));
      }
    });
  if (source.content) {
    return <ContentPreview content={source.content} onCancel={source.clearContent} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('transfer.backup.title')} />
      <ScrollContent>
        <EmptyState
          icon={Archive}
          title={t('transfer.backup.heading')}
          message={t('transfer.backup.message')}
        />
      </ScrollContent>
      <Footer>
        <ErrorBanner error={source.error} />
        <Button
          label={t('transfer.backup.create')}
          icon={Share}
          isBusy={runningTaskName !== null}
          onPress={() => createBackup({ omitsDamagedGames: false })}
        />
        <Button
          label={t('transfer.backup.restore')}
          icon={ArchiveRestore}
          variant="secondary"
          isBusy={source.runningPicker !== null}
          onPress={source.pickFile}
        />
      </Footer>
      {damagedGames.length > 0 && (
        <ConfirmSheet
          title={t('transfer.backup.damagedTitle', { count: damagedGames.length })}
          message={t('transfer.backup.damagedMessage', {
            count: damagedGames.length,
            names: damagedGames.map(formatGameName).join(', '),
          })}
          confirmLabel={t('transfer.backup.omitDamaged')}
          onConfirm={() => createBackup({ omitsDamagedGames: true })}
          onClose={() => setDamagedGames([])}
        />
      )}
    </Screen>
  );
}
