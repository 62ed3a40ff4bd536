import { useSetAtom } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { useToast } from '@/components/toast';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { shareBackupAtom } from '@/state/backup';

import { ContentPreview } from './content-preview';
import { useImportSource } from './use-import-source';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { runningTaskName, runTask } = useExclusiveTask<'backup'>();
  const shareBackup = useSetAtom(shareBackupAtom);
  const source = useImportSource();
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
          onPress={() => runTask('backup', async () => handleResult(await shareBackup()))}
        />
        <Button
          label={t('transfer.backup.restore')}
          icon={ArchiveRestore}
          variant="secondary"
          isBusy={source.runningPicker !== null}
          onPress={source.pickFile}
        />
      </Footer>
    </Screen>
  );
}
