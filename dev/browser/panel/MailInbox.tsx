import { type FC, useEffect, useState } from 'react';
import { devApi } from '../devApi';

const POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 3;

interface MailSummary {
  to: string;
  subject: string;
}

const MailInbox: FC = () => {
  const [messages, setMessages] = useState<MailSummary[]>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      if (navigator.onLine) {
        const { data } = await devApi.get<MailSummary[]>('/mail');
        setMessages(data.slice(-MAX_MESSAGE_COUNT).reverse());
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Caught mail</h2>
      {messages.length === 0 && <p>Sign-in codes and alerts appear here.</p>}
      {messages.map(({ to, subject }, index) => (
        <p key={index}>
          <b>{subject}</b>
          <br />
          {to}
        </p>
      ))}
    </section>
  );
};

export default MailInbox;
