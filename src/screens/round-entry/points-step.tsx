import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/field-error';
import { Keypad } from '@/components/keypad';
import { Box } from '@/components/primitives';
import { applyKeypadKey, type KeypadKey } from '@/domain/keypad-value';
import {
  countAttackOudlers,
  createPointsInput,
  type PointsInput,
  resolveTakerPoints,
} from '@/domain/points-input';
import { getDraftThreshold, type RoundDraft, setDraftPoints } from '@/domain/round-draft';
import type { RuleSet } from '@/domain/rule-set';
import type { PointsMode } from '@/domain/settings';
import { getErrorMessage } from '@/i18n/error-message';

import { CardCounter } from './card-counter';
import { MarginFields, SideFields } from './points-fields';
import { PointsGauge } from './points-gauge';
import { PointsModeSwitch } from './points-mode-switch';
import type { UpdateDraft } from './round-entry';

const MAX_DIGIT_COUNT = 2;

interface PointsStepProps extends Pick<RoundDraft, 'oudlers' | 'points'> {
  rules: RuleSet;
  onUpdateDraft: UpdateDraft;
}

function applyKeyToDraft(draft: RoundDraft, key: KeypadKey): RoundDraft {
  const { points } = draft;
  return points.mode === 'cards'
    ? draft
    : setDraftPoints(draft, {
        ...points,
        value: applyKeypadKey(points.value, key, MAX_DIGIT_COUNT),
      });
}

export function PointsStep({
  rules,
  oudlers,
  points,
  onUpdateDraft,
}: PointsStepProps): ReactElement {
  const { t } = useTranslation();
  const threshold = getDraftThreshold({ oudlers }, rules);
  const resolution = resolveTakerPoints(points, threshold);
  const takerPoints = resolution.ok ? resolution.value : null;
  const setPoints = (input: PointsInput): void =>
    onUpdateDraft((draft) => setDraftPoints(draft, input));
  // The card counter starts empty, so the points are kept here in case it is left unused.
  const [pointsBeforeCounter, setPointsBeforeCounter] = useState<number | null>(null);
  const changeMode = (mode: PointsMode): void => {
    setPointsBeforeCounter(mode === 'cards' ? takerPoints : null);
    setPoints(createPointsInput(mode, takerPoints ?? pointsBeforeCounter, threshold));
  };
  const fieldProps = { takerPoints, isInvalid: !resolution.ok, onChange: setPoints };
  const keypad = (
    <Keypad onKeyPress={(key) => onUpdateDraft((draft) => applyKeyToDraft(draft, key))} />
  );
  return (
    <>
      <Box marginTop="xxs" gap="optionGap">
        <Box flexDirection="row" gap="optionGap">
          <Box
            flex={1}
            role="radiogroup"
            aria-label={t(`roundEntry.modes.${points.mode}.title`)}
            flexDirection="row"
            gap="optionGap"
          >
            {points.mode === 'margin' ? (
              <MarginFields {...fieldProps} input={points} />
            ) : (
              <SideFields
                {...fieldProps}
                input={points}
                oudlers={points.mode === 'cards' ? countAttackOudlers(points) : oudlers}
              />
            )}
          </Box>
          <PointsModeSwitch mode={points.mode} onChange={changeMode} />
        </Box>
        <Box minHeight={16} justifyContent="center">
          {resolution.ok ? (
            <PointsGauge takerPoints={takerPoints} threshold={threshold} />
          ) : (
            <FieldError message={getErrorMessage(t, resolution.error)} />
          )}
        </Box>
      </Box>
      {points.mode === 'cards' ? <CardCounter input={points} onChange={setPoints} /> : keypad}
    </>
  );
}
