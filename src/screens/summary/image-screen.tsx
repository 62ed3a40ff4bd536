import { useAtomValue, useSetAtom } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button, ButtonGroup } from '@/components/button';
import { Footer } from '@/components/footer';
import { Box } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { useToast } from '@/components/toast';
import { useContentWidth } from '@/components/use-content-width';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { servicesAtom } from '@/state/dependencies';
import { saveImageAtom, shareImageAtom } from '@/state/sharing';
import { SPACING } from '@/theme/theme';

import { type GameProps, GameRoute } from '../shared/game-route';
import { useViewCapture } from '../shared/use-view-capture';
import { ResultCard } from './result-card';

const MAX_CARD_WIDTH = 400;

function ImagePreview({ game }: GameProps): ReactElement {
  const { t } = useTranslation();
  const { handleResult, showSuccess } = useToast();
  const { openSystemSettings } = useAtomValue(servicesAtom);
  const shareImage = useSetAtom(shareImageAtom);
  const saveImage = useSetAtom(saveImageAtom);
  const { captureProps, getImageSource } = useViewCapture();
  const { runningTaskName, runTask } = useExclusiveTask<'share' | 'save'>();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const cardWidth = Math.min(useContentWidth() - 2 * SPACING.l, MAX_CARD_WIDTH);

  const showSaveOutcome = (outcome: 'saved' | 'permissionDenied'): void => {
    setIsPermissionDenied(outcome === 'permissionDenied');
    if (outcome === 'saved') {
      showSuccess('summary.imageSaved');
    }
  };

  return (
    <Screen>
      <ScreenHeader title={t('summary.image')} />
      <ScrollContent>
        <Box flexGrow={1} alignItems="center" justifyContent="center">
          <Box borderWidth={1} borderColor="border" borderRadius="card" overflow="hidden">
            <Box {...captureProps} backgroundColor="background">
              <ResultCard game={game} width={cardWidth} />
            </Box>
          </Box>
        </Box>
      </ScrollContent>
      <Footer>
        {isPermissionDenied && <Banner message={t('summary.photosDenied')} />}
        <Button
          label={t('summary.shareImage')}
          icon={Share}
          isBusy={runningTaskName === 'share'}
          onPress={() =>
            runTask('share', async () => handleResult(await shareImage(game, getImageSource())))
          }
        />
        <ButtonGroup>
          <Button
            label={t('summary.saveImage')}
            icon={Download}
            variant="secondary"
            isCompact
            flexGrow={1}
            isBusy={runningTaskName === 'save'}
            onPress={() =>
              runTask('save', async () =>
                handleResult(await saveImage(game, getImageSource()), showSaveOutcome),
              )
            }
          />
          {isPermissionDenied && (
            <Button
              label={t('transfer.openSettings')}
              variant="secondary"
              isCompact
              flexGrow={1}
              onPress={() => {
                setIsPermissionDenied(false);
                openSystemSettings();
              }}
            />
          )}
        </ButtonGroup>
      </Footer>
    </Screen>
  );
}

export function ImageScreen(): ReactElement {
  return <GameRoute component={ImagePreview} />;
}
