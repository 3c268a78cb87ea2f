import { router } from 'expo-router';

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Back to the screen that opened this one, or home for a screen opened by a link. */
export function useGoBack(): () => void {
  return goBack;
}
