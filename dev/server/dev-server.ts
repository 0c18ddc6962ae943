import type { INestApplication } from '@nestjs/common';
import { parseSettings } from '../../server/src/config/settings';
import { migrateDatabase } from '../../server/src/database/migrate';
import { startServer } from '../../server/src/server';
import { findFreePort } from '../free-port';
import { DevModule } from './dev.module';
import { startIdentityProvider } from './identity-provider';
import { LocalBillingModule } from './local-billing.module';
import { type CaughtMail, startMailCatcher } from './mail-catcher';
import { SettableClock } from './settable-clock';
import { SignInPopupModule } from './sign-in-popup.module';

export interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
  /** The date on which the clock starts, at noon UTC. Defaults to the system time. */
  today?: string;
  onMail?(mail: CaughtMail): void;
}

export interface DevServer {
  app: INestApplication;
  url: string;
  close(): Promise<void>;
}

/** Starts the real server with local stand-ins. It has test logins, so it binds to loopback only. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  await migrateDatabase(options.databaseUrl);
  const mailCatcher = await startMailCatcher({ onMail: options.onMail });
  const port = options.port || (await findFreePort());
  const identityProvider = await startIdentityProvider(
    `http://127.0.0.1:${port}`,
  );
  const clock = new SettableClock();
  if (options.today) {
    clock.setTime(`${options.today}T12:00:00Z`);
  }
  const settings = parseSettings({
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    RATE_LIMIT_FACTOR: process.env.RATE_LIMIT_FACTOR ?? '100',
    DATABASE_URL: options.databaseUrl,
    MEDIA_DIR: options.mediaDirectory,
    HOST: '127.0.0.1',
    PORT: String(port),
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Foilworth <mail@foilworth.test>',
    JWT_SECRET: 'development-only-secret-0123456789',
    SIGN_IN_RETURN_URL:
      process.env.SIGN_IN_RETURN_URL ?? identityProvider.browserReturnUrl,
    ...identityProvider.environment,
  });
  const app = await startServer({
    settings,
    clock,
    modules: [
      DevModule.forRoot(mailCatcher, clock),
      LocalBillingModule,
      SignInPopupModule,
    ],
  });
  return {
    app,
    url: await app.getUrl(),
    async close() {
      await app.close();
      await mailCatcher.close();
      await identityProvider.close();
    },
  };
}
