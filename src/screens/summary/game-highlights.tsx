import { compact } from 'es-toolkit/array';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Section } from '@/components/section';
import type { Game } from '@/domain/game';
import { listGameHighlights } from '@/domain/game-summary';
import type { GetPlayer } from '@/domain/player-lookup';
import { joinNames, preventLineBreaks } from '@/i18n/formatters';

const HIGHLIGHT_ICONS = {
  bestRound: TrendingUp,
  worstRound: TrendingDown,
  mostContracts: Flame,
  longestLead: Crown,
};

export function GameHighlights({
  game,
  getPlayer,
}: {
  game: Game;
  getPlayer: GetPlayer;
}): ReactElement | null {
  const { t } = useTranslation();
  const highlights = listGameHighlights(game);
  if (highlights.length === 0) {
    return null;
  }
  return (
    <Section title={t('summary.highlights.title')}>
      <RowGroup>
        {highlights.map(({ kind, playerIds, value, roundNumber }) => (
          <FigureRow
            key={kind}
            icon={HIGHLIGHT_ICONS[kind]}
            title={t(`summary.highlights.${kind}`)}
            subtitle={compact([
              joinNames(playerIds.map(getPlayer)),
              roundNumber && preventLineBreaks(t('common.roundNumber', { roundNumber })),
            ]).join(' · ')}
            figure={roundNumber === undefined ? String(value) : { score: value }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
