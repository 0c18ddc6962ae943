import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs an operator command in a process of its own, on the database of `server`. */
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
      env: { ...process.env, ...environment },
    },
  );
}
