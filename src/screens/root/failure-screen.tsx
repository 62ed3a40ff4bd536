import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/primitives';
import { ScrollContent } from '@/components/screen';
import type { DatabaseStartupError } from '@/state/startup';
import { useAppTheme } from '@/theme/theme';

interface FailureScreenProps {
  kind: DatabaseStartupError['kind'] | 'renderError';
  icon: LucideIcon;
  /** Untranslated, for a bug report. */
  details: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** Depends on neither the router nor the database, since either may be what failed. */
export function FailureScreen({
  kind,
  icon,
  details,
  onRetry,
  children,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <ScrollContent>
        <EmptyState
          icon={icon}
          title={t(`failure.${kind}.title`)}
          message={t(`failure.${kind}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
          {children}
          <Text variant="small" textAlign="center" marginTop="m" numberOfLines={4} selectable>
            {details}
          </Text>
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      kind="renderError"
      icon={TriangleAlert}
      details={error.message}
      onRetry={() => void retry()}
    />
  );
}
