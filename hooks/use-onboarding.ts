import { useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/navigation';

import { useServices } from './use-services';

type OnboardingChoice = RootStackParamList['NotificationPermission']['next'];

/** Returns a function that starts the chosen set-up, after the permission step if it is unanswered. */
export function useOnboarding(): (choice: OnboardingChoice) => Promise<void> {
  const navigation = useNavigation();
  const { adapters, preferences } = useServices();

  return async (choice) => {
    // The permission is optional, so a failure to read it must not block the set-up.
    const permission = await adapters.notifications.getPermission().catch(() => null);
    if (permission === 'undetermined') {
      navigation.navigate('NotificationPermission', { next: choice });
    } else if (choice === 'editor') {
      navigation.navigate('ServerEditor');
    } else {
      preferences.setDemoMode(true);
    }
  };
}
