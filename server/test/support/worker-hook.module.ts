import { Global, Module } from '@nestjs/common';
import { WORKER_EXEC_ARGV } from '../../src/recognition/worker-pool';

export const TYPESCRIPT_EXEC_ARGV = [
  '--require',
  require.resolve('../../../dev/register-typescript.js'),
];

/** Jest's transform does not reach worker threads, so they load the TypeScript hook. */
@Global()
@Module({
  providers: [{ provide: WORKER_EXEC_ARGV, useValue: TYPESCRIPT_EXEC_ARGV }],
  exports: [WORKER_EXEC_ARGV],
})
export class WorkerHookModule {}
