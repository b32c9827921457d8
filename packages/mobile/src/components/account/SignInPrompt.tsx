// Stands in for a page's content while the user is signed out.

import { useNavigation } from '@react-navigation/native';
import { UserRoundIcon } from '../common/icons';
import { EmptyState } from '../common/StateMessage';

export function SignInPrompt({ message }: { message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={UserRoundIcon}
      title="You are signed out"
      message={message}
      action={{
        label: 'Sign in',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
