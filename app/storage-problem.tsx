import type { ReactElement } from 'react';

import { Button } from '../src/components/button';
import { EmptyState } from '../src/components/empty-state';
import { Screen } from '../src/components/screen';
import { useStorageProblem } from '../src/hooks/use-storage-problem';

const UNTOUCHED = 'Nothing was changed, and alarms that were set still ring.';

export default function StorageProblemScreen(): ReactElement {
  const { isNewerFormat, retry } = useStorageProblem();
  return (
    <Screen title="Your data" footer={<Button kind="primary" label="Try again" onPress={retry} />}>
      <EmptyState
        icon="alert-triangle"
        title={isNewerFormat ? 'Saved by a newer version' : "Can't be read right now"}
        hint={`${isNewerFormat ? 'Update the app to open it.' : 'Try again, or restart this device.'} ${UNTOUCHED}`}
      />
    </Screen>
  );
}
