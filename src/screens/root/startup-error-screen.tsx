import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';

import type { DatabaseStartupError } from '@/state/startup';

import { FailureScreen } from './failure-screen';

interface StartupErrorScreenProps {
  error: DatabaseStartupError;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  return (
    <FailureScreen
      {...error}
      icon={error.kind === 'databaseTooNew' ? CircleArrowUp : DatabaseZap}
      onRetry={onRetry}
    />
  );
}
