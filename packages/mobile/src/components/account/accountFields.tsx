// Inputs that several account forms share, set up for the system's autofill.

import { MIN_PASSWORD_LENGTH } from '@highbeam/shared';
import { FormTextField } from '../common/FormTextField';
import type { TextFieldProps } from '../common/TextField';

type FieldProps = Partial<TextFieldProps>;

export function EmailField(props: FieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      returnKeyType="next"
      // iOS saves and fills a password under the field of this type.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps) {
  return (
    <FormTextField
      isPassword
      name="password"
      label="Password"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField(props: FieldProps) {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      {...props}
    />
  );
}
