import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs an operator command in a process of its own, with only those settings of `server` that it needs. */
export function runOperator(
  { environment }: { environment: NodeJS.ProcessEnv },
  ...args: string[]
) {
  return promisify(execFile)(
    process.execPath,
    [
      '--require',
      './dev/register-typescript.js',
      'server/src/operator/main.ts',
      ...args,
    ],
    {
      cwd: path.join(__dirname, '../../..'),
      env: {
        ...process.env,
        DATABASE_URL: environment.DATABASE_URL,
        MEDIA_DIR: args[0] === 'load' ? environment.MEDIA_DIR : undefined,
      },
    },
  );
}
