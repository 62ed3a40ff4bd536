import { isEqual } from 'es-toolkit/predicate';
import { useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button, ButtonGroup } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Footer } from '@/components/footer';
import { FormContent } from '@/components/form-content';
import { Box, CONTENT_WIDTH_STYLE } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { useToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/use-discard-guard';
import type { Result } from '@/domain/result';
import { DEFAULT_RULE_SET, listInvalidRulePaths, type RuleSet } from '@/domain/rule-set';
import type { DisplayableError } from '@/i18n/error-message';

import { SampleRound, type SampleScenario } from './sample-round';
import { ValuesTab } from './values-tab';
import { VariantsTab } from './variants-tab';

export type HandleSaveResult = (result: Result<void, DisplayableError>) => void;

interface RuleEditorProps {
  title: string;
  initialRules: RuleSet;
  notice?: string;
  onSave: (rules: RuleSet) => Result<void, DisplayableError>;
  /** Renders a second way to save, beside Save, while `rules` are valid. */
  renderSecondaryAction?: (rules: RuleSet, handleSaveResult: HandleSaveResult) => ReactNode;
}

const TAB_NAMES = ['variants', 'values'] as const;

export function RuleEditor({
  title,
  initialRules,
  notice,
  onSave,
  renderSecondaryAction,
}: RuleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { handleResult } = useToast();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const [tabName, setTabName] = useState(TAB_NAMES.find((name) => name === tab) ?? 'variants');
  const [rules, setRules] = useState(initialRules);
  const [scenario, setScenario] = useState<SampleScenario>({});
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  // Remounts the value inputs, which hold their own text.
  const [resetCount, setResetCount] = useState(0);
  const { discardSheet, goBackAfterSave } = useDiscardGuard(!isEqual(rules, initialRules));
  const isValid = listInvalidRulePaths(rules).length === 0;

  const handleSaveResult: HandleSaveResult = (result) => handleResult(result, goBackAfterSave);
  const changeRules = (newRules: RuleSet, newScenario: SampleScenario): void => {
    setRules(newRules);
    setScenario(newScenario);
  };
  const resetRules = (): void => {
    changeRules(DEFAULT_RULE_SET, {});
    setResetCount(resetCount + 1);
    setIsConfirmingReset(false);
  };

  return (
    <Screen>
      <ScreenHeader title={title} />
      <Box paddingHorizontal="l" paddingBottom="s" style={CONTENT_WIDTH_STYLE}>
        <SegmentedControl
          label={title}
          segments={TAB_NAMES.map((value) => ({ value, label: t(`rules.tabs.${value}`) }))}
          value={tabName}
          onChange={setTabName}
        />
      </Box>
      <FormContent
        footer={
          <Footer variant="raised">
            {isValid ? (
              <SampleRound scenario={scenario} rules={rules} />
            ) : (
              <Banner message={t('rules.invalidValues')} />
            )}
            <ButtonGroup>
              {isValid && renderSecondaryAction?.(rules, handleSaveResult)}
              <Button
                label={t('common.save')}
                flexGrow={4}
                isDisabled={!isValid}
                onPress={() => handleSaveResult(onSave(rules))}
              />
            </ButtonGroup>
          </Footer>
        }
      >
        {notice !== undefined && <Banner message={notice} />}
        {tabName === 'variants' ? (
          <VariantsTab rules={rules} onChange={changeRules} />
        ) : (
          <ValuesTab key={resetCount} rules={rules} onChange={changeRules} />
        )}
        <Button
          label={t('rules.reset')}
          icon={RotateCcw}
          variant="text"
          isCompact
          isDisabled={isEqual(rules, DEFAULT_RULE_SET)}
          onPress={() => setIsConfirmingReset(true)}
        />
      </FormContent>
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('rules.resetTitle')}
          message={t('rules.resetMessage')}
          confirmLabel={t('rules.resetConfirm')}
          isDestructive
          onConfirm={resetRules}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
