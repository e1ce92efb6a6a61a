import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Screen } from '@/components/layout/Screen';

/**
 * The body of the SignIn and TermsGate routes. Their guards render the form, so this mounts only
 * once the requirement is met, and returns to the screen that asked.
 */
export function RequirementMetScreen() {
  const navigation = useNavigation();
  useEffect(() => navigation.goBack(), [navigation]);
  return <Screen>{null}</Screen>;
}
