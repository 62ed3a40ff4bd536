import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { playSuccessHaptic } from '@/components/haptics';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { createSuccess, getResultError } from '@/domain/result';
import type { DisplayableError } from '@/i18n/error-message';
import {
  type ImportContent,
  type ImportSourceResult,
  pickCodeImageAtom,
  pickImportFileAtom,
  readScannedCode,
} from '@/state/import-sources';

interface ImportSource {
  content: ImportContent | null;
  error: DisplayableError | null;
  runningPicker: 'image' | 'file' | null;
  pickImage: () => void;
  pickFile: () => void;
  readCode: (text: string) => void;
  clearContent: () => void;
}

const NO_CONTENT = createSuccess(null);

export function useImportSource(): ImportSource {
  const pickCodeImage = useSetAtom(pickCodeImageAtom);
  const pickImportFile = useSetAtom(pickImportFileAtom);
  const { runningTaskName, runTask } = useExclusiveTask<'image' | 'file'>();
  const [result, setResult] = useState<ImportSourceResult>(NO_CONTENT);
  const showResult = (newResult: ImportSourceResult): void => {
    if (newResult.ok && newResult.value) {
      playSuccessHaptic();
    }
    setResult(newResult);
  };
  return {
    content: result.ok ? result.value : null,
    error: getResultError(result),
    runningPicker: runningTaskName,
    pickImage: () => runTask('image', () => pickCodeImage().then(showResult)),
    pickFile: () => runTask('file', () => pickImportFile().then(showResult)),
    readCode: (text) => showResult(readScannedCode(text)),
    clearContent: () => setResult(NO_CONTENT),
  };
}
