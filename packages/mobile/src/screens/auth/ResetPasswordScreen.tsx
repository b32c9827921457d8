// Resets a password in two steps: mail a code, then enter it with a new password.

import {
  RESET_CODE_LIFETIME_MINUTES,
  resetCodeRequestSchema,
  resetRequestSchema,
} from '@highbeam/shared';
import { useState } from 'react';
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

function RequestCodeForm({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}) {
  const { session } = useRuntime().services;
  const { form, submitForm } = useAccountForm(
    resetCodeRequestSchema,
    { email },
    async values => {
      await session.requestResetCode(values.email);
      onSent(values.email);
    }
  );
  return (
    <AccountForm
      form={form}
      title="Reset password"
      introduction="Enter your account’s email address, and we will send you a code."
      submitLabel="Send code"
      onSubmit={submitForm}
    >
      <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
    </AccountForm>
  );
}

function EnterCodeForm({
  email,
  onRestart,
}: {
  email: string;
  onRestart: () => void;
}) {
  const { session } = useRuntime().services;
  const { form, submitForm } = useAccountForm(
    resetRequestSchema,
    { email, code: '', password: '' },
    session.resetPassword
  );
  return (
    <AccountForm
      form={form}
      title="Check your email"
      introduction={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      submitLabel="Set new password"
      onSubmit={submitForm}
      links={
        <Button label="Send another code" variant="plain" onPress={onRestart} />
      }
    >
      <FormTextField
        name="code"
        label="Code"
        autoComplete="one-time-code"
        inputMode="numeric"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField label="New password" onSubmitEditing={submitForm} />
    </AccountForm>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: route.params.email,
    isCodeSent: false,
  });
  return isCodeSent ? (
    <EnterCodeForm
      email={email}
      onRestart={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <RequestCodeForm
      email={email}
      onSent={sentTo => setProgress({ email: sentTo, isCodeSent: true })}
    />
  );
}
