import type { FC } from 'react';
import type { Tokens } from '../../../src/services/TokenStore';
import { devApi } from '../devApi';
import { browserTokenStore } from '../services/browserTokenStore';

const LABELS_BY_LOGIN = {
  new: 'New collector',
  free: 'Free collector',
  pro: 'Pro collector',
};

async function signInAs(loginName: string): Promise<void> {
  const { data: tokens } = await devApi.post<Tokens>(`/logins/${loginName}`);
  await browserTokenStore.save({ ...tokens, refreshKey: crypto.randomUUID() });
  location.assign('/');
}

const TestLogins: FC = () => (
  <section>
    <h2>Test logins</h2>
    {Object.entries(LABELS_BY_LOGIN).map(([loginName, label]) => (
      <button key={loginName} onClick={() => signInAs(loginName)}>
        {label}
      </button>
    ))}
  </section>
);

export default TestLogins;
