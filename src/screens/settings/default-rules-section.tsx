import Calculator from 'lucide-react-native/icons/calculator';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Icon } from '@/components/icon';
import { ButtonRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useScreenNavigation } from '@/components/use-screen-navigation';

import { type RuleControlProps, RuleToggleRow } from '../shared/rule-toggle-row';
import { useFeatureLock } from '../shared/use-feature-lock';
import { useSettings } from '../shared/use-settings';

export function DefaultRulesSection(): ReactElement {
  const { t } = useTranslation();
  const { navigateToRoute } = useScreenNavigation();
  const { settings, updateSettings } = useSettings();
  const { isLocked, runIfUnlocked, getControlLabel } = useFeatureLock('customScoreValues');
  const controlProps: RuleControlProps = {
    rules: settings.defaultRules,
    onChange: (defaultRules) => updateSettings({ defaultRules }),
  };
  return (
    <Section title={t('settings.newGameRules')}>
      <RowGroup>
        <ButtonRow
          title={t('rules.tabs.values')}
          accessibilityLabel={getControlLabel(t('rules.tabs.values'))}
          icon={Calculator}
          trailing={isLocked && <Icon icon={Lock} color="textMuted" size={16} />}
          onPress={() => runIfUnlocked(() => navigateToRoute('/default-rules?tab=values'))}
        />
        <RuleToggleRow field="pousseEnabled" {...controlProps} />
        <RuleToggleRow field="miseryEnabled" {...controlProps} />
        <ButtonRow
          title={t('settings.allVariants')}
          icon={ScrollText}
          onPress={() => navigateToRoute('/default-rules')}
        />
      </RowGroup>
    </Section>
  );
}
