import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../../src/components/button';
import { SettingsForm } from '../../../src/components/pro/settings-form';
import { Row } from '../../../src/components/row';
import { Screen } from '../../../src/components/screen';
import { ErrorText, Section } from '../../../src/components/section';
import { useBilling } from '../../../src/hooks/use-billing';
import { useLevelCheckRetake } from '../../../src/hooks/use-level-check-retake';
import { usePro } from '../../../src/hooks/use-pro';
import { useSettings } from '../../../src/hooks/use-settings';

export default function SettingsScreen(): ReactElement {
  const { settings, error, change } = useSettings();
  const pro = usePro();
  const retake = useLevelCheckRetake();
  const billing = useBilling();
  return (
    <Screen title="Settings" inTab footer={error && <ErrorText message={error} />}>
      <SettingsForm {...pro} settings={settings} onChange={change} />
      <Section title="Problems">
        <Row label="Topics" icon="chevron-right" onPress={() => router.navigate('/topics')} />
        <Row
          label={retake.isUnderWay ? 'Resume level check' : 'Retake level check'}
          icon={retake.isLocked ? 'lock' : 'chevron-right'}
          onPress={retake.open}
        />
      </Section>
      <Section title="Subscription" error={billing.error}>
        <Row label={pro.isPro ? 'Pro is active' : 'Free plan'} icon="chevron-right" onPress={pro.onUnlock} />
        <Button label="Restore purchases" disabled={billing.isBusy} onPress={billing.restore} />
      </Section>
    </Screen>
  );
}
