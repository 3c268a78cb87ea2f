import { Asset } from 'expo-asset';

import type { RingSound } from '../scheduler/scheduler';

const FILES = {
  bells: require('../../../assets/sounds/bells.wav') as number,
  pulse: require('../../../assets/sounds/pulse.wav') as number,
  climb: require('../../../assets/sounds/climb.wav') as number,
  siren: require('../../../assets/sounds/siren.wav') as number,
};

/** An address that a player can open. */
export async function soundUri({ name }: RingSound): Promise<string> {
  const asset = await Asset.fromModule(FILES[name as keyof typeof FILES] ?? FILES.bells).downloadAsync();
  return asset.localUri ?? asset.uri;
}
