import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useStage, type Stage } from '../src/hooks/use-stage';

const FIRST_ROUTES: Partial<Record<Stage, string>> = {
  setup: '/welcome',
  ringing: '/ringing',
  storageProblem: '/storage-problem',
};

export default function NotFound(): ReactElement {
  return <Redirect href={FIRST_ROUTES[useStage()] ?? '/'} />;
}
