import { countBy } from 'es-toolkit/array';
import { useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { Footer } from '@/components/footer';
import { LoadingState } from '@/components/loading-state';
import { ScrollContent } from '@/components/scroll-content';
import { SwitchRow } from '@/components/switch-row';
import { TitleBlock } from '@/components/title-block';
import { useToast } from '@/components/toast';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { Backup } from '@/domain/game-transfer';
import { preventLineBreaks, useFormatters } from '@/i18n/formatters';
import {
  planRestoreAtom,
  restoreBackupAtom,
  type RestoreChoices,
  type RestorePlan,
} from '@/state/restore';

import { RestoreConflicts } from './restore-conflicts';

function RestoreForm({ plan }: { plan: RestorePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { handleResult, showSuccess } = useToast();
  const { resetToHome } = useScreenNavigation();
  const { runningTaskName, runTask } = useExclusiveTask<'restore'>();
  const restoreBackup = useSetAtom(restoreBackupAtom);
  const [includesSettings, setIncludesSettings] = useState(true);
  const [resolutions, setResolutions] = useState<RestoreChoices['resolutions']>({});
  const {
    none: newCount = 0,
    extension: extendedCount = 0,
    csvOriginal: csvOriginalCount = 0,
    identical: identicalCount = 0,
  } = countBy(plan.pairings, ({ match }) => match?.relation ?? 'none');
  const countRows = [
    { title: t('transfer.restore.newGames'), count: newCount },
    { title: t('transfer.restore.updatedGames'), count: extendedCount + csvOriginalCount },
    { title: t('transfer.restore.identicalGames'), count: identicalCount },
    { title: t('transfer.restore.newPlayers'), count: plan.newProfiles.length },
  ].filter(({ count }) => count > 0);

  const nonBreakingDate = preventLineBreaks(formatDate(plan.createdAt, 'shortDate'));
  const confirmRestore = async (): Promise<void> =>
    handleResult(await restoreBackup(plan, { includesSettings, resolutions }), () => {
      showSuccess('transfer.restore.done');
      resetToHome();
    });

  return (
    <>
      <ScrollContent>
        <TitleBlock
          title={t('transfer.restore.heading', { date: nonBreakingDate })}
          subtitle={t('transfer.restore.message')}
        />
        {countRows.length > 0 && (
          <RowGroup>
            {countRows.map(({ title, count }) => (
              <FigureRow key={title} title={title} figure={String(count)} />
            ))}
          </RowGroup>
        )}
        <RestoreConflicts plan={plan} resolutions={resolutions} onChange={setResolutions} />
        <RowGroup>
          <SwitchRow
            title={t('transfer.restore.settings')}
            subtitle={t('transfer.restore.settingsHint')}
            isOn={includesSettings}
            onChange={setIncludesSettings}
          />
        </RowGroup>
      </ScrollContent>
      <Footer>
        <Button
          label={t('transfer.restore.confirm')}
          isBusy={runningTaskName !== null}
          onPress={() => runTask('restore', confirmRestore)}
        />
      </Footer>
    </>
  );
}

export function RestorePreview({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const planRestore = useSetAtom(planRestoreAtom);
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    void planRestore(backup).then(setPlan, () => setHasFailed(true));
  }, [planRestore, backup]);
  if (hasFailed) {
    return (
      <ScrollContent>
        <ErrorBanner error={{ kind: 'readFailed' }} />
      </ScrollContent>
    );
  }
  return plan ? (
    <RestoreForm plan={plan} />
  ) : (
    <LoadingState message={t('transfer.restore.comparing')} />
  );
}
