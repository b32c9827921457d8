// Signs the app in with one of the seeded accounts.

import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { TEST_LOGINS, type TestLogin } from '../../testLogins';
import { usePhone } from '../controls/PhoneContext';
import { Section } from './Section';

export function LoginSection() {
  const { session } = usePhone().runtime.services;
  const { user } = useStore(session.store);
  const {
    mutate: toggleLogin,
    error,
    isPending,
  } = useMutation({
    async mutationFn({ email, password }: TestLogin) {
      if (user) await session.signOut();
      if (user?.email !== email) await session.signIn({ email, password });
    },
  });

  return (
    <Section title="Test logins" error={error}>
      <ul className="list">
        {TEST_LOGINS.map(login => (
          <li key={login.email} className="field-row">
            <div>
              <strong>{login.nickname}</strong>
              <p className="secondary">{login.email}</p>
            </div>
            <button
              className={
                user?.email === login.email ? 'button primary' : 'button'
              }
              disabled={isPending}
              onClick={() => toggleLogin(login)}
            >
              {user?.email === login.email ? 'Sign out' : 'Sign in'}
            </button>
          </li>
        ))}
      </ul>
      <p className="secondary">
        The password of each is <strong>{TEST_LOGINS[0].password}</strong>
      </p>
    </Section>
  );
}
