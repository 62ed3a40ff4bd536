import Flag from 'lucide-react-native/icons/flag';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Box } from '@/components/primitives';
import { ScrollContent } from '@/components/scroll-content';
import { useContentWidth } from '@/components/use-content-width';
import type { GameStatus } from '@/domain/game';

export function EmptyScoreboard({ status }: { status: GameStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Box flex={1} maxWidth={useContentWidth()}>
      <ScrollContent>
        {status === 'finished' ? (
          <EmptyState icon={Flag} title={t('scoreboard.emptyFinished')} />
        ) : (
          <EmptyState
            icon={Pointer}
            title={t('scoreboard.emptyTitle')}
            message={t('scoreboard.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Box>
  );
}
