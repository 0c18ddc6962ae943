import type { ClientBase, PoolConfig } from 'pg';

export const CONNECTION_OPTIONS: PoolConfig = {
  application_name: 'foilworth',
  connectionTimeoutMillis: 30_000,
  // Without TCP keep-alive, a query to a host that has vanished would wait forever.
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
};

/** A lost connection rejects its queries, and also emits an `error` that would end the process. */
export function ignoreErrorEvents(client: ClientBase): void {
  client.on('error', () => undefined);
}
