import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';
import { getCurrentRules, getNextLineup } from '@/domain/game';
import type { RuleSet } from '@/domain/rule-set';
import { useFormatters } from '@/i18n/formatters';
import { settingsAtom } from '@/state/settings';

import { type GameProps, GameRoute } from '../shared/game-route';
import { listReferenceSections } from './reference-sections';

function RulesReference({
  rules,
  initialPlayerCount,
}: {
  rules: RuleSet;
  initialPlayerCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [dealtPlayerCount, setDealtPlayerCount] = useState(initialPlayerCount);
  return (
    <Screen>
      <ScreenHeader title={t('reference.title')} />
      <ScrollContent reachesBottomEdge>
        <SegmentedControl
          label={t('common.tabs.players')}
          segments={[3, 4, 5].map((count) => ({
            value: count,
            label: t('common.playerCount', { count }),
          }))}
          value={dealtPlayerCount}
          onChange={setDealtPlayerCount}
        />
        {listReferenceSections({ t, formatters, rules, dealtPlayerCount }).map(
          ({ title, rows, paragraphs }) => (
            <Section key={title} title={title}>
              <RowGroup>
                {rows.map((row) => (
                  <FigureRow
                    key={row.title}
                    title={row.title}
                    subtitle={row.subtitle}
                    figure={row.value}
                  />
                ))}
                {paragraphs.map((paragraph) => (
                  <Text
                    key={paragraph}
                    variant="paragraph"
                    fontSize={14}
                    lineHeight={20}
                    paddingHorizontal="l"
                    paddingVertical="m"
                  >
                    {paragraph}
                  </Text>
                ))}
              </RowGroup>
            </Section>
          ),
        )}
      </ScrollContent>
    </Screen>
  );
}

function GameReference({ game }: GameProps): ReactElement {
  return (
    <RulesReference
      rules={getCurrentRules(game)}
      initialPlayerCount={getNextLineup(game).dealtPlayerIds.length}
    />
  );
}

export function GameReferenceScreen(): ReactElement {
  return <GameRoute component={GameReference} />;
}

export function DefaultReferenceScreen(): ReactElement {
  const { defaultRules } = useAtomValue(settingsAtom);
  return <RulesReference rules={defaultRules} initialPlayerCount={4} />;
}
