import { router } from 'expo-router';
import { useEffect } from 'react';

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * Back to the screen that opened this one, or home for a screen opened by a link. It also goes back by itself once
 * `isDone`, so that work which ends after the user has left closes no other screen.
 */
export function useGoBack(isDone = false): () => void {
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);
  return goBack;
}
