import { useSyncExternalStore, type ReactElement } from 'react';

import { Text } from '../text';

function onTouch(listener: () => void): () => void {
  addEventListener('pointerup', listener);
  return () => removeEventListener('pointerup', listener);
}

export function BrowserNote(): ReactElement | null {
  const mayMakeSound = useSyncExternalStore(onTouch, () => navigator.userActivation.hasBeenActive);
  return (
    <Text variant="caption" color={mayMakeSound ? 'faint' : 'wrong'}>
      In a browser, alarms ring only while this page stays open.
      {!mayMakeSound && ' Tap anywhere once, so that it may make a sound.'}
    </Text>
  );
}
