// Submits a contribution. Signed out, it opens sign-in above the form instead.

import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useUser } from '../../hooks/useStores';
import { Button } from '../common/Button';

export function SubmitButton(props: ComponentProps<typeof Button>) {
  const navigation = useNavigation();
  const user = useUser();
  if (user) return <Button {...props} />;
  return (
    <Button
      label="Sign in to send"
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
