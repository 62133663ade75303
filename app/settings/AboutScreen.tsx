import { Image, StyleSheet } from 'react-native';

import { GroupRow } from '@/components/ui/GroupRow';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { TAX_RULES } from '@/domain/finance/tax-regime';

export function AboutScreen() {
  const { appVersion } = useServices();

  return (
    <Screen title="About" navigationButton="back">
      <Image aria-hidden source={require('@/assets/logo.png')} style={styles.logo} />
      <HeadlineFigure
        label={`Version ${appVersion}`}
        value="Ginti"
        caption="गिनती, Hindi for “counting”"
      />
      <Section title="Privacy">
        <RowGroup>
          <GroupRow
            icon="lock"
            tone="success"
            title="Your records stay on this phone"
            description="Ginti has no account, ads or tracking, and never uses the internet. Your data leaves the phone only in a file that you share or save yourself."
          />
          <GroupRow
            icon="save-alt"
            tone="tertiary"
            title="Backups are up to you"
            description="Nobody else has a copy. Back up before you change phones or remove the app."
          />
        </RowGroup>
      </Section>
      <Section title="Tax rules">
        <RowGroup>
          <GroupRow
            icon="description"
            title={`Tax year ${TAX_RULES.taxYear}`}
            description="Indian income tax for resident individuals. Results are estimates."
          />
        </RowGroup>
      </Section>
      <Section title="Licences">
        <RowGroup>
          <GroupRow
            icon="text-fields"
            title="Plus Jakarta Sans"
            description="© 2020 The Plus Jakarta Sans Project Authors. SIL Open Font License 1.1."
          />
          <GroupRow
            icon="interests"
            title="Material Icons"
            description="© Google. Apache License 2.0."
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 80, height: 80, alignSelf: 'center' } });
