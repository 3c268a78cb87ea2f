import type { ReactElement } from 'react';

import { finishOnboarding } from '../../app/levels/level-check';
import { core } from '../../app/wiring';
import { useEdit } from '../../hooks/use-edit';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { Screen } from '../screen';
import { ErrorText } from '../section';

export function PermissionStep(): ReactElement {
  const { error, run } = useEdit();
  const ask = async (): Promise<void> => {
    // Any outcome leads on: the Alarm List says so if the permission is missing.
    await Promise.allSettled([core.scheduler.requestPermission()]);
    await run(core.edit(finishOnboarding));
  };
  const footer = (
    <>
      <ErrorText message={error} />
      <Button kind="primary" label="Allow alarms" onPress={ask} />
    </>
  );
  return (
    <Screen title="Let it ring" footer={footer}>
      <EmptyState
        icon="bell"
        title="Alarms and notifications"
        hint="Your phone needs these permissions to ring while it is locked or the app is closed."
      />
    </Screen>
  );
}
