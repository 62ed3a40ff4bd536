import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { OptionGroup } from '@/components/option-group';
import { Text } from '@/components/primitives';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { END_CONDITION_KINDS, type EndCondition, type GameDetails } from '@/domain/game';
import { validateEndCondition, validateGameTitle } from '@/domain/game-details';
import { getResultError } from '@/domain/result';

const DEFAULT_END_VALUES: Record<EndCondition['kind'], number> = {
  roundCount: 20,
  targetScore: 1000,
};

interface GameDetailsSheetProps {
  details: GameDetails;
  onSave: (details: GameDetails) => void;
  onClose: () => void;
}

export function GameDetailsSheet({
  details,
  onSave,
  onClose,
}: GameDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const initialTitle = details.title ?? '';
  const [rawTitle, setRawTitle] = useState(initialTitle);
  const [endCondition, setEndCondition] = useState(details.endCondition);
  const title = validateGameTitle(rawTitle);
  const endConditionError = endCondition && getResultError(validateEndCondition(endCondition));

  const getInitialValue = (kind: EndCondition['kind']): number =>
    kind === details.endCondition?.kind ? details.endCondition.value : DEFAULT_END_VALUES[kind];
  const selectKind = (kind: EndCondition['kind'] | 'none'): void => {
    if (kind !== endCondition?.kind) {
      setEndCondition(kind === 'none' ? null : { kind, value: getInitialValue(kind) });
    }
  };
  const saveDetails = (): void => {
    if (title.ok) {
      onSave({ title: title.value, endCondition });
    }
  };

  return (
    <Sheet
      title={t('seating.details.title')}
      hasUnsavedChanges={rawTitle !== initialTitle || endCondition !== details.endCondition}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!title.ok || endConditionError !== null}
          onPress={saveDetails}
        />
      }
    >
      <TextField
        label={t('seating.details.gameTitle')}
        placeholder={t('seating.details.titlePlaceholder')}
        defaultValue={initialTitle}
        error={getResultError(title)}
        returnKeyType="done"
        onChangeText={setRawTitle}
      />
      <OptionGroup
        label={t('seating.details.endCondition')}
        options={(['none', ...END_CONDITION_KINDS] as const).map((kind) => ({
          value: kind,
          label: t(`seating.details.kinds.${kind}`),
        }))}
        value={endCondition?.kind ?? 'none'}
        onChange={selectKind}
      />
      {endCondition && (
        <>
          <TextField
            key={endCondition.kind}
            label={t(`seating.details.valueLabels.${endCondition.kind}`)}
            defaultValue={String(getInitialValue(endCondition.kind))}
            error={endConditionError}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(text) => setEndCondition({ ...endCondition, value: Number(text) })}
          />
          <Text variant="caption" paddingLeft="xs">
            {t('seating.details.hint')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
