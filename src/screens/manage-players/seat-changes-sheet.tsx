import { useAtomValue } from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { RowGroup } from '@/components/card';
import { ChoiceList } from '@/components/choice-list';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { type Game, getNextLineup } from '@/domain/game';
import { getDraftAlternatives } from '@/domain/game-draft';
import type { RoundDraft } from '@/domain/round-draft';
import { getNextRoundNumber } from '@/domain/round-numbering';
import { getActivePlayerIds, getNextDealerId } from '@/domain/seating';
import { describeDeadPlayers } from '@/i18n/descriptions';
import { joinNames } from '@/i18n/formatters';
import { getDraftAtom, getHasDraftAtom } from '@/state/drafts';

import { usePlayerLookup } from '../shared/use-player-lookup';
import { SeatChangeList } from './seat-change-list';

const CHANGE_STARTS = ['thisRound', 'nextRound'] as const;

function LineupSection({ game, roundNumber }: { game: Game; roundNumber: number }): ReactElement {
  const { t } = useTranslation();
  const getPlayer = usePlayerLookup(game.seats);
  const lineup = getNextLineup(game);
  return (
    <Section title={t('common.roundNumber', { roundNumber })}>
      <RowGroup>
        <ListRow
          icon={Layers}
          title={t('tarot.dealerDeals', { name: getPlayer(lineup.dealerPlayerId).name })}
          subtitle={describeDeadPlayers(t, lineup.deadPlayerIds, getPlayer) ?? undefined}
        />
        <ListRow
          icon={ListOrdered}
          title={t('seating.dealingOrder')}
          subtitle={joinNames(getActivePlayerIds(game.seats).map(getPlayer))}
        />
      </RowGroup>
    </Section>
  );
}

interface SeatChangesSheetProps {
  game: Game;
  stagedGame: Game;
  /** `draft` replaces the stored draft, unless it is `undefined`. */
  onConfirm: (draft: RoundDraft | undefined) => void;
  onClose: () => void;
}

/** A half-entered round may have been played before or after the change, so the sheet asks. */
export function SeatChangesSheet({
  game,
  stagedGame,
  onConfirm,
  onClose,
}: SeatChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  const draft = useAtomValue(getDraftAtom(game.id));
  const hasDraft = useAtomValue(getHasDraftAtom(game.id));
  const [changeStart, setChangeStart] = useState<(typeof CHANGE_STARTS)[number]>();
  const roundNumber = getNextRoundNumber(game.rounds);

  const alternatives = hasDraft && draft ? getDraftAlternatives(draft, game, stagedGame) : null;
  const needsChoice = Boolean(alternatives?.nextRound);
  const newDraft = alternatives?.[changeStart ?? 'thisRound'] ?? undefined;
  const draftDealerId = newDraft?.lineupCorrection?.corrected.dealerPlayerId;

  return (
    <ConfirmSheet
      title={t('seating.confirmTitle')}
      confirmLabel={t('seating.confirm')}
      isConfirmDisabled={needsChoice && changeStart === undefined}
      onConfirm={() => onConfirm(newDraft)}
      onClose={onClose}
    >
      {alternatives && (
        <Banner
          message={t(needsChoice ? 'seating.draftQuestion' : 'seating.draftNotice', {
            roundNumber,
          })}
        />
      )}
      {needsChoice && (
        <ChoiceList
          choices={CHANGE_STARTS.map((value) => ({
            value,
            title: t(`seating.changeStarts.${value}`, { roundNumber }),
          }))}
          value={changeStart}
          onChange={setChangeStart}
        />
      )}
      <SeatChangeList game={game} stagedGame={stagedGame} />
      {draftDealerId ? (
        <LineupSection
          game={{ ...stagedGame, dealerPlayerId: getNextDealerId(stagedGame.seats, draftDealerId) }}
          roundNumber={roundNumber + 1}
        />
      ) : (
        <LineupSection game={stagedGame} roundNumber={roundNumber} />
      )}
    </ConfirmSheet>
  );
}
