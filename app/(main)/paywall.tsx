import type { ReactElement } from 'react';

import { Button } from '../../src/components/button';
import { Screen } from '../../src/components/screen';
import { ErrorText } from '../../src/components/section';
import { Text } from '../../src/components/text';
import { useBilling } from '../../src/hooks/use-billing';
import { useGoBack } from '../../src/hooks/use-go-back';

export default function PaywallScreen(): ReactElement {
  const { offerings, isBusy, error, buy, restore } = useBilling();
  const goBack = useGoBack();
  const leaveIfPro = (hasPro: boolean): void => {
    if (hasPro) goBack();
  };
  const footer = (
    <>
      <ErrorText message={error} />
      {isBusy && <Text role="status">Waiting for the store…</Text>}
      {offerings.map(({ productId, name }) => (
        <Button
          key={productId}
          kind="primary"
          label={`Buy ${name}`}
          disabled={isBusy}
          onPress={() => buy(productId).then(leaveIfPro)}
        />
      ))}
      <Button label="Restore" disabled={isBusy} onPress={() => restore().then(leaveIfPro)} />
    </>
  );
  return (
    <Screen title="Pro" onBack={goBack} footer={footer}>
      <Text>
        Practice, training, the Level Guide, stats, your own alarm sounds, a fixed level, and unlimited
        retakes of the level check.
      </Text>
      <Text color="faint">This version is not connected to a store. No money is charged.</Text>
    </Screen>
  );
}
