import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { ButtonRow } from '@/components/list-row';
import { Section } from '@/components/section';

import { useFeatureLock } from '../shared/use-feature-lock';

const CARD_ICONS = {
  progress: ChartLine,
  contracts: ChartBar,
  rivals: Swords,
  distribution: ChartBar,
  records: Trophy,
};

export function LockedCards({
  cardNames,
}: {
  cardNames: (keyof typeof CARD_ICONS)[];
}): ReactElement {
  const { t } = useTranslation();
  const { openPremium, getControlLabel } = useFeatureLock('detailedStats');
  return (
    <Section title={t('stats.withPremium')}>
      <RowGroup>
        {cardNames.map((cardName) => {
          const title = t(`stats.locked.${cardName}.title`);
          const subtitle = t(`stats.locked.${cardName}.subtitle`);
          return (
            <ButtonRow
              key={cardName}
              title={title}
              subtitle={subtitle}
              accessibilityLabel={getControlLabel(`${title}, ${subtitle}`)}
              icon={CARD_ICONS[cardName]}
              trailing={<Icon icon={Lock} color="highlightText" size={18} />}
              hasStrongTitle
              hasChevron={false}
              onPress={openPremium}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
