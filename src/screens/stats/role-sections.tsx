import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Section } from '@/components/section';
import { type RoleFigures, ROLES } from '@/domain/statistics';
import { NO_VALUE, useFormatters } from '@/i18n/formatters';

interface RolesProps {
  roles: RoleFigures[];
}

export function TakerSection({
  roles,
  longestStreak,
}: RolesProps & { longestStreak: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRate } = useFormatters();
  const {
    roundCount: takenCount = 0,
    averageTakerPoints = null,
    averageDelta,
  } = roles.find(({ role }) => role === 'taker') ?? {};
  const sampleSize = sumBy(roles, ({ roundCount }) => roundCount);
  return (
    <Section title={t('stats.asTaker')}>
      <RowGroup>
        <FigureRow
          title={t('stats.takeRate')}
          subtitle={t('stats.sample', { count: takenCount, sampleSize })}
          figure={formatRate(takenCount, sampleSize)}
        />
        <FigureRow
          title={t('stats.averageCardPoints')}
          figure={averageTakerPoints === null ? NO_VALUE : formatNumber(averageTakerPoints)}
        />
        <FigureRow
          title={t('stats.averageTakerScore')}
          figure={averageDelta === undefined ? NO_VALUE : { score: averageDelta }}
        />
        <FigureRow title={t('stats.longestStreak')} figure={String(longestStreak)} />
      </RowGroup>
    </Section>
  );
}

export function RoleSection({ roles }: RolesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('stats.averageByRole')}>
      <RowGroup>
        {ROLES.map((role) => {
          const figures = roles.find((entry) => entry.role === role);
          return (
            <FigureRow
              key={role}
              title={t(`tarot.${role}`)}
              subtitle={t('common.roundCount', { count: figures?.roundCount ?? 0 })}
              figure={figures ? { score: figures.averageDelta } : NO_VALUE}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function BonusSection({ roles }: RolesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('stats.bonuses')}>
      <RowGroup>
        {(['petitCount', 'poigneeCount', 'chelemCount'] as const).map((key) => (
          <FigureRow
            key={key}
            title={t(`stats.${key}`)}
            figure={String(sumBy(roles, (figures) => figures[key]))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
