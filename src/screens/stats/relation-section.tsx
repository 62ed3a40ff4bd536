import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Section } from '@/components/section';
import type { GetPlayer } from '@/domain/player-lookup';
import type { RelationFigures } from '@/domain/statistics';
import { useFormatters } from '@/i18n/formatters';

interface RelationSectionProps {
  title: string;
  figures: RelationFigures[];
  getPlayer: GetPlayer;
}

export function RelationSection({
  title,
  figures,
  getPlayer,
}: RelationSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRate } = useFormatters();
  if (figures.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {figures.map(({ playerId, wonCount, decidedCount, total }) => (
          <FigureRow
            key={playerId}
            title={getPlayer(playerId).name}
            subtitle={t('stats.wonRounds', {
              count: wonCount,
              sampleSize: decidedCount,
              rate: formatRate(wonCount, decidedCount),
            })}
            leading={<Avatar player={getPlayer(playerId)} />}
            figure={{ score: total }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
