import type { ReactElement } from 'react';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { Screen } from '../screen';

interface Props {
  error: string | null;
  onAsk: () => void;
}

export function PermissionStep({ error, onAsk }: Props): ReactElement {
  const footer = <Button kind="primary" label="Allow alarms" onPress={onAsk} />;
  return (
    <Screen title="Let it ring" error={error} footer={footer}>
      <EmptyState
        icon="bell"
        title="Alarms and notifications"
        hint="Your phone needs these permissions to ring while it is locked or the app is closed."
      />
    </Screen>
  );
}
