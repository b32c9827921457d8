// Creates an account, with the code of an invite link filled in.

import {
  MAX_NICKNAME_LENGTH,
  MIN_NICKNAME_LENGTH,
  registerRequestSchema,
} from '@highbeam/shared';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  EmailField,
  NewPasswordField,
} from '../../components/account/accountFields';
import { AccountForm } from '../../components/account/AccountForm';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { useRuntime } from '../../context/RuntimeContext';
import { useAccountForm } from '../../hooks/useAccountForm';
import type { ScreenProps } from '../types';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { invites, session } = useRuntime().services;
  const receivedCode = useStore(invites.store, state => state.receivedCode);
  const { form, submitForm } = useAccountForm(
    registerRequestSchema,
    { nickname: '', email: '', password: '', inviteCode: '' },
    session.signUp
  );
  const { setValue } = form;

  useEffect(() => {
    if (receivedCode) setValue('inviteCode', receivedCode);
  }, [receivedCode, setValue]);

  return (
    <AccountForm
      form={form}
      title="Create an account"
      introduction="Other drivers see your nickname on the cameras you report. They never see your email."
      submitLabel="Create account"
      onSubmit={submitForm}
      links={
        <Button
          label="I already have an account"
          variant="plain"
          onPress={() => navigation.popTo('SignIn')}
        />
      }
    >
      <FormTextField
        name="nickname"
        label="Nickname"
        autoCorrect={false}
        hint={`${MIN_NICKNAME_LENGTH} to ${MAX_NICKNAME_LENGTH} characters`}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('inviteCode')}
      />
      <FormTextField
        name="inviteCode"
        label="Invite code (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </AccountForm>
  );
}
