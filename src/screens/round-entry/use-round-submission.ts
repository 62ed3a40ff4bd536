import { useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { playSuccessHaptic } from '@/components/haptics';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { Result } from '@/domain/result';
import type { RoundId, RoundInput } from '@/domain/round';
import type { DisplayableError } from '@/i18n/error-message';
import { deleteRoundAtom, saveRoundAtom } from '@/state/round-actions';

import type { RoundEntry } from './round-entry';

export interface RoundSubmission {
  saveRound: (input: RoundInput) => void;
  deleteRound: (roundId: RoundId) => void;
  /** The failure of the last write. The form stays open with its input. */
  writeError: DisplayableError | null;
  discardSheet: ReactElement | null;
}

export function useRoundSubmission(
  { game, target }: RoundEntry,
  hasUnsavedChanges: boolean,
): RoundSubmission {
  const { runIfFocused } = useScreenNavigation();
  const { discardSheet, goBackAfterSave } = useDiscardGuard(hasUnsavedChanges);
  const saveRound = useSetAtom(saveRoundAtom);
  const deleteRound = useSetAtom(deleteRoundAtom);
  const [writeError, setWriteError] = useState<DisplayableError | null>(null);

  // A successful write leaves the screen synchronously, so a second tap finds it unfocused.
  const submitWrite = (writeRound: () => Result<void, DisplayableError>): void =>
    runIfFocused(() => {
      const result = writeRound();
      if (result.ok) {
        goBackAfterSave();
        playSuccessHaptic();
      } else {
        setWriteError(result.error);
      }
    });

  return {
    saveRound: (input) => submitWrite(() => saveRound(game, target, input)),
    deleteRound: (roundId) => submitWrite(() => deleteRound(game, roundId)),
    writeError,
    discardSheet,
  };
}
