import { fork } from 'node:child_process';
import path from 'node:path';

/** Runs a script of this directory in its own process: Playwright's compiler cannot load NestJS. */
export function forkScript(fileName: string, args: string[]) {
  return fork(path.join(__dirname, fileName), args, {
    execArgv: [
      '--require',
      path.join(__dirname, '../../dev/register-typescript.js'),
    ],
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
