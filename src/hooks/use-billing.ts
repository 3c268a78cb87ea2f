import { useEffect, useState } from 'react';

import type { Offering } from '../app/billing/billing';
import { buy, restore } from '../app/billing/commands';
import type { EditResult } from '../app/core';
import { billing, core } from '../app/wiring';
import { useEdit } from './use-edit';

interface BillingView {
  offerings: Offering[];
  isBusy: boolean;
  error: string | null;
  /** Both say whether the user now has Pro. */
  buy: (productId: Offering['productId']) => Promise<boolean>;
  restore: () => Promise<boolean>;
}

export function useBilling(): BillingView {
  const [offerings, setOfferings] = useState<Offering[] | null>([]);
  const [isBusy, setIsBusy] = useState(false);
  const { error, run } = useEdit();
  useEffect(() => void billing.getOfferings().then(setOfferings, () => setOfferings(null)), []);
  const call = (request: Promise<EditResult>): Promise<boolean> => {
    setIsBusy(true);
    return run(request).finally(() => setIsBusy(false));
  };
  return {
    offerings: offerings ?? [],
    isBusy,
    error: error ?? (offerings ? null : "The store couldn't be reached."),
    buy: (productId) => call(buy(core, billing, productId)),
    restore: () => call(restore(core, billing)),
  };
}
