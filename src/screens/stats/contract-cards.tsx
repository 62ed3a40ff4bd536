import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { type Contract, CONTRACTS, OUDLER_COUNTS } from '@/domain/round';
import type { ContractGroup } from '@/domain/statistics';

import { RateRow } from './rate-row';

interface ContractCardProps {
  groups: ContractGroup[];
}

/** The optional Pousse contract is listed only if it was played. */
function splitByContract(
  groups: ContractGroup[],
): { contract: Contract; groups: ContractGroup[] }[] {
  return CONTRACTS.map((contract) => ({
    contract,
    groups: groups.filter((group) => group.contract === contract),
  })).filter((entry) => entry.contract !== 'pousse' || entry.groups.length > 0);
}

function sumTakenCounts(groups: ContractGroup[]): number {
  return sumBy(groups, ({ takenCount }) => takenCount);
}

function SuccessRow({ label, groups }: ContractCardProps & { label: string }): ReactElement {
  return (
    <RateRow
      label={label}
      count={sumBy(groups, ({ wonCount }) => wonCount)}
      sampleSize={sumBy(groups, ({ decidedCount }) => decidedCount)}
    />
  );
}

export function ContractSuccessCard({ groups }: ContractCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={t('stats.successByContract')}
      accessory={t('stats.takenCount', { count: sumTakenCounts(groups) })}
    >
      {splitByContract(groups).map((entry) => (
        <SuccessRow
          key={entry.contract}
          label={t(`tarot.contracts.${entry.contract}`)}
          groups={entry.groups}
        />
      ))}
    </Card>
  );
}

export function OudlerSuccessCard({ groups }: ContractCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('stats.successByOudlers')}>
      {OUDLER_COUNTS.map((count) => (
        <SuccessRow
          key={count}
          label={t('tarot.oudlerCount', { count })}
          groups={groups.filter(({ oudlers }) => oudlers === count)}
        />
      ))}
    </Card>
  );
}

export function ContractDistributionCard({ groups }: ContractCardProps): ReactElement {
  const { t } = useTranslation();
  const contractCount = sumTakenCounts(groups.filter(({ contract }) => contract !== null));
  return (
    <Card
      title={t('stats.contractDistribution')}
      accessory={t('stats.takenCount', { count: contractCount })}
    >
      {splitByContract(groups).map((entry) => (
        <RateRow
          key={entry.contract}
          label={t(`tarot.contracts.${entry.contract}`)}
          count={sumTakenCounts(entry.groups)}
          sampleSize={contractCount}
        />
      ))}
    </Card>
  );
}
