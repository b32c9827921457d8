// The mail that the dev server has kept instead of sending.

import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { fetchInbox } from '../devClient';
import { Section } from './Section';

const POLL_INTERVAL_MS = 1500;

export function InboxSection() {
  const { data: messages = [], error } = useQuery({
    queryKey: ['inbox'],
    queryFn: fetchInbox,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Section title="Mail inbox" error={error}>
      {messages.length === 0 && (
        <p className="secondary">
          No mail yet. Ask for a password reset in the app, and the code arrives
          here.
        </p>
      )}
      {messages.map(({ id, to, subject, text, sentAtMs }) => (
        <article key={id} className="mail">
          <strong>{subject}</strong>
          <p className="secondary">
            To {to} at {dayjs(sentAtMs).format('H:mm')}
          </p>
          <p className="mail-text">{text}</p>
        </article>
      ))}
    </Section>
  );
}
