import { useEffect } from 'react';

import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/types';

/**
 * The body of the SignIn and TermsGate routes. Their guards render the form, so this mounts only
 * once the requirement is met, and returns to the screen that asked.
 */
export function RequirementMetScreen({ navigation }: ScreenProps<'SignIn' | 'TermsGate'>) {
  useEffect(() => navigation.goBack(), [navigation]);
  return <Screen>{null}</Screen>;
}
