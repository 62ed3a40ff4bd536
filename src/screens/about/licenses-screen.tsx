import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/card';
import { Text } from '@/components/primitives';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';

import licenses from './licenses.json';

/** `npm run licenses` generates licenses.json. */
export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about.licenses')} />
      <ScrollContent reachesBottomEdge>
        {licenses.map(({ licenseId, text, packages }) => (
          <Section key={licenseId} title={licenseId}>
            <Card>
              {packages.map(({ name, copyright }) => (
                <Text key={name} variant="small">
                  <Text variant="sectionLabel" color="text">
                    {name}
                  </Text>
                  {copyright && `\n${copyright}`}
                </Text>
              ))}
              <Divider />
              <Text variant="small" lineHeight={16}>
                {text}
              </Text>
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
