import { useSetAtom } from 'jotai';
import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, ButtonGroup, type ButtonProps } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Box } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { getErrorMessage } from '@/i18n/error-message';
import { encodeGameCode, shareImageAtom } from '@/state/sharing';

import { type GameProps, GameRoute } from '../shared/game-route';
import { useGameSharing } from '../shared/use-game-sharing';
import { usePlayerLookup } from '../shared/use-player-lookup';
import { useViewCapture } from '../shared/use-view-capture';
import { GameCodeCard } from './game-code-card';

/** The capacity of a version 25 code, beyond which its modules get small on a phone screen. */
const DENSE_CODE_BYTE_COUNT = 1270;
/** In a shorter window, the avatar row would push the code under the footer. */
const AVATAR_ROW_MIN_WINDOW_HEIGHT = 760;

function GameCode({ game }: GameProps): ReactElement {
  const { t } = useTranslation();
  const { runShare, shareGameFile, csvButtonProps } = useGameSharing(game);
  const { captureProps, getImageSource } = useViewCapture();
  const shareImage = useSetAtom(shareImageAtom);
  const getPlayer = usePlayerLookup(game.seats);
  const code = encodeGameCode(game, getPlayer);
  const isDense = code.ok && code.value.length > DENSE_CODE_BYTE_COUNT;
  const hasAvatarRow = useWindowDimensions().height >= AVATAR_ROW_MIN_WINDOW_HEIGHT;
  const fileButtonProps: ButtonProps = {
    label: t('transfer.code.sendFile'),
    onPress: shareGameFile,
  };
  const codeButtonProps: ButtonProps = {
    label: t('transfer.code.send'),
    variant: 'secondary',
    onPress: () => runShare('image', () => shareImage(game, getImageSource())),
  };

  return (
    <Screen>
      <ScreenHeader title={t('transfer.code.title')} />
      <ScrollContent>
        {code.ok ? (
          <Box flexGrow={1} justifyContent="center">
            <Box {...captureProps} backgroundColor="background">
              <GameCodeCard
                game={game}
                code={code.value}
                hasAvatarRow={hasAvatarRow}
                instruction={t(
                  isDense ? 'transfer.code.denseInstruction' : 'transfer.code.instruction',
                )}
                getPlayer={getPlayer}
              />
            </Box>
          </Box>
        ) : (
          <EmptyState
            icon={QrCode}
            title={getErrorMessage(t, code.error)}
            message={t('transfer.code.tooLarge')}
          />
        )}
      </ScrollContent>
      <Footer>
        {!code.ok && (
          <>
            <Button {...fileButtonProps} icon={FileUp} />
            <Button {...csvButtonProps} />
          </>
        )}
        {isDense && (
          <ButtonGroup>
            <Button {...codeButtonProps} isCompact flexGrow={1} />
            <Button {...fileButtonProps} isCompact flexGrow={1} />
          </ButtonGroup>
        )}
        {code.ok && !isDense && <Button {...codeButtonProps} icon={Share} />}
      </Footer>
    </Screen>
  );
}

export function GameCodeScreen(): ReactElement {
  return <GameRoute component={GameCode} />;
}
