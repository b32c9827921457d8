// Signs in with email and password. The navigator closes it on success.

import { loginRequestSchema } from '@highbeam/shared';
import {
  EmailField,
  PasswordField,
} from '../../components/account/accountFields';
import { AccountForm } from '../../components/account/AccountForm';
import { Button } from '../../components/common/Button';
import { useRuntime } from '../../context/RuntimeContext';
import { useAccountForm } from '../../hooks/useAccountForm';
import type { ScreenProps } from '../types';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { session } = useRuntime().services;
  const { form, submitForm } = useAccountForm(
    loginRequestSchema,
    { email: '', password: '' },
    session.signIn
  );

  return (
    <AccountForm
      form={form}
      title="Sign in"
      introduction={
        route.params?.hasSessionExpired
          ? 'You were signed out. Sign in again, and anything that is waiting will be sent.'
          : 'Sign in to report cameras and hazards, vote, and invite friends.'
      }
      submitLabel="Sign in"
      onSubmit={submitForm}
      links={
        <>
          <Button
            label="Create an account"
            variant="secondary"
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            label="Forgot your password?"
            variant="plain"
            onPress={() =>
              navigation.navigate('ResetPassword', {
                email: form.getValues('email'),
              })
            }
          />
        </>
      }
    >
      <EmailField onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField onSubmitEditing={submitForm} />
    </AccountForm>
  );
}
