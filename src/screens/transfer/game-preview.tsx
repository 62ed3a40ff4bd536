import { useSetAtom, useStore } from 'jotai';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { ScrollContent } from '@/components/scroll-content';
import { TitleBlock } from '@/components/title-block';
import { useToast } from '@/components/toast';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import { type ConflictResolution, resolveImportAction } from '@/domain/game-import';
import type { GameTransfer } from '@/domain/game-transfer';
import type { ProfileMapping } from '@/domain/profile-matching';
import { describeGameSize } from '@/i18n/descriptions';
import { useFormatters } from '@/i18n/formatters';
import { importGameAtom, planImport } from '@/state/game-import';

import { MatchNotice } from './match-notice';
import { PlayerMappingList } from './player-mapping-list';

interface GamePreviewProps {
  transfer: GameTransfer;
  isCsv: boolean;
  /** Questions that are specific to the source. */
  children?: ReactNode;
  /** Shown only if the import creates a game. */
  newGameFields?: ReactNode;
}

export function GamePreview({
  transfer,
  isCsv,
  children,
  newGameFields,
}: GamePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatGameName } = useFormatters();
  const { handleResult } = useToast();
  const { resetToHome, runIfFocused } = useScreenNavigation();
  const store = useStore();
  const importGame = useSetAtom(importGameAtom);
  const [chosenMapping, setChosenMapping] = useState<ProfileMapping | null>(null);
  const [resolution, setResolution] = useState<ConflictResolution>('keepLocal');
  const plan = useMemo(
    () => planImport(store, transfer, { isCsv, chosenMapping }),
    [store, transfer, isCsv, chosenMapping],
  );
  const action = resolveImportAction(plan.match, resolution);
  const confirmImport = (): void =>
    handleResult(importGame(plan, action), (gameId) => resetToHome(`/game/${gameId}`));
  return (
    <>
      <ScrollContent>
        <TitleBlock
          title={formatGameName(action.kind === 'insert' ? transfer.game : action.match.localGame)}
          subtitle={describeGameSize(t, transfer.game)}
        />
        {plan.match && (
          <MatchNotice
            plan={plan}
            match={plan.match}
            resolution={resolution}
            onChangeResolution={setResolution}
          />
        )}
        {children}
        {action.kind === 'insert' && newGameFields}
        <PlayerMappingList transfer={transfer} plan={plan} onChange={setChosenMapping} />
      </ScrollContent>
      <Footer>
        <Button
          label={t(`transfer.preview.actions.${action.kind}`)}
          onPress={() => runIfFocused(confirmImport)}
        />
      </Footer>
    </>
  );
}
