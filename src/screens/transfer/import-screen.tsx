import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { Button, ButtonGroup } from '@/components/button';
import { Footer } from '@/components/footer';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';

import { CameraPanel } from './camera-panel';
import { ContentPreview } from './content-preview';
import { useImportSource } from './use-import-source';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const source = useImportSource();
  if (source.content) {
    return <ContentPreview content={source.content} onCancel={source.clearContent} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('transfer.import.title')} navigationKind="close" />
      <ScrollContent>
        <CameraPanel onScan={source.readCode} />
      </ScrollContent>
      <Footer>
        <ErrorBanner error={source.error} />
        <ButtonGroup>
          <Button
            label={t('transfer.import.picture')}
            icon={Image}
            variant="secondary"
            flexGrow={1}
            isBusy={source.runningPicker === 'image'}
            onPress={source.pickImage}
          />
          <Button
            label={t('transfer.import.file')}
            icon={FileText}
            variant="secondary"
            flexGrow={1}
            isBusy={source.runningPicker === 'file'}
            onPress={source.pickFile}
          />
        </ButtonGroup>
      </Footer>
    </Screen>
  );
}
