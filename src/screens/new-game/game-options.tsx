import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { useAtom } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { ButtonRow } from '@/components/list-row';
import { useScreenNavigation } from '@/components/use-screen-navigation';
import type { GameDetails } from '@/domain/game';
import { DEFAULT_RULE_SET } from '@/domain/rule-set';
import { gameSetupAtom } from '@/state/game-setup';

import { GameDetailsSheet } from '../shared/game-details-sheet';

export function GameOptions(): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  const [setup, updateSetup] = useAtom(gameSetupAtom);
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const { title, endCondition } = setup;
  const detailsSummary = compact([
    title,
    endCondition &&
      t(`seating.details.summaries.${endCondition.kind}`, { count: endCondition.value }),
  ]).join(' · ');

  const saveDetails = (details: GameDetails): void => {
    updateSetup(details);
    setIsEditingDetails(false);
  };

  return (
    <>
      <RowGroup>
        <ButtonRow
          title={t('rules.title')}
          icon={ScrollText}
          value={t(isEqual(setup.rules, DEFAULT_RULE_SET) ? 'rules.official' : 'rules.custom')}
          onPress={() => navigateToRoute('/new-game/rules')}
        />
        <ButtonRow
          title={t('seating.details.title')}
          icon={Flag}
          value={detailsSummary || t('seating.details.optional')}
          onPress={() => setIsEditingDetails(true)}
        />
      </RowGroup>
      {isEditingDetails && (
        <GameDetailsSheet
          details={setup}
          onSave={saveDetails}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </>
  );
}
