import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue, useSetAtom } from 'jotai';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/primitives';
import { ScrollContent } from '@/components/scroll-content';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { getResultError } from '@/domain/result';
import type { DisplayableError } from '@/i18n/error-message';
import type { Services } from '@/services/services';
import { servicesAtom } from '@/state/dependencies';
import { DamagedGameError, invalidateGameQueriesAtom } from '@/state/games';
import { playersAtom } from '@/state/players';
import { shareDatabaseFiles } from '@/state/sharing';
import type { DatabaseStartupError } from '@/state/startup';
import { useAppTheme } from '@/theme/theme';

const FAILURE_ICONS = {
  databaseCorrupt: DatabaseZap,
  databaseUnavailable: DatabaseZap,
  databaseTooNew: CircleArrowUp,
  migrationFailed: TriangleAlert,
  damagedGame: DatabaseZap,
  renderError: TriangleAlert,
};

interface FailureScreenProps {
  kind: DatabaseStartupError['kind'] | 'damagedGame' | 'renderError';
  /** Untranslated, for a bug report. */
  details: string;
  services: Services;
  onRetry: () => void;
}

/** Depends on neither the router nor the database, since either may be what failed. */
export function FailureScreen({
  kind,
  details,
  services,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { runningTaskName, runTask } = useExclusiveTask<'share'>();
  const [showsDetails, setShowsDetails] = useState(false);
  const [shareError, setShareError] = useState<DisplayableError | null>(null);
  const shareFiles = async (): Promise<void> =>
    setShareError(getResultError(await shareDatabaseFiles(services)));
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <ScrollContent>
        <EmptyState
          icon={FAILURE_ICONS[kind]}
          title={t(`failure.${kind}.title`)}
          message={t(`failure.${kind}.message`)}
        >
          <Button
            label={t(kind === 'damagedGame' ? 'failure.goHome' : 'common.retry')}
            onPress={onRetry}
          />
          <Button
            label={t('failure.shareDatabase')}
            icon={Share}
            variant="secondary"
            isBusy={runningTaskName !== null}
            onPress={() => runTask('share', shareFiles)}
          />
          <ErrorBanner error={shareError} />
          {showsDetails ? (
            <Text variant="small" textAlign="center" marginTop="m" selectable>
              {details}
            </Text>
          ) : (
            <Button
              label={t('failure.details')}
              variant="text"
              isCompact
              onPress={() => setShowsDetails(true)}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const services = useAtomValue(servicesAtom);
  const invalidateGameQueries = useSetAtom(invalidateGameQueriesAtom);
  const refreshPlayers = useSetAtom(playersAtom);
  const retryRender = (): void => {
    // An atom caches the error of a failed query until a dependency changes.
    invalidateGameQueries();
    refreshPlayers();
    void retry();
  };
  return (
    <FailureScreen
      kind={error instanceof DamagedGameError ? error.kind : 'renderError'}
      details={error.message}
      services={services}
      onRetry={retryRender}
    />
  );
}
