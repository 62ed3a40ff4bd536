import { useSetAtom } from 'jotai';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/button';
import { useToast } from '@/components/toast';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import type { Game } from '@/domain/game';
import { shareGameFileAtom, type ShareResult } from '@/state/sharing';

import { useFeatureLock } from './use-feature-lock';

type ShareKind = 'csv' | 'gameFile' | 'pdf' | 'image';

export interface GameSharing {
  runningShareKind: ShareKind | null;
  /** Runs one share at a time: Android rejects a second share sheet. */
  runShare: (kind: ShareKind, shareContent: () => Promise<ShareResult>) => void;
  csvButtonProps: ButtonProps;
  shareGameFile: () => void;
}

export function useGameSharing(game: Game): GameSharing {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { runningTaskName, runTask } = useExclusiveTask<ShareKind>();
  const csvLock = useFeatureLock('csvExport');
  const shareFile = useSetAtom(shareGameFileAtom);
  const runShare: GameSharing['runShare'] = (kind, shareContent) =>
    runTask(kind, async () => handleResult(await shareContent()));
  return {
    runningShareKind: runningTaskName,
    runShare,
    shareGameFile: () => runShare('gameFile', () => shareFile(game, 'json')),
    csvButtonProps: {
      label: t('summary.exportCsv'),
      accessibilityLabel: csvLock.getControlLabel(t('summary.exportCsv')),
      icon: Table,
      isLocked: csvLock.isLocked,
      variant: 'secondary',
      onPress: () => csvLock.runIfUnlocked(() => runShare('csv', () => shareFile(game, 'csv'))),
    },
  };
}
