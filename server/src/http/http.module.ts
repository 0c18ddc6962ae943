import { Global, Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ThrottlerStorageService } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import { ZodValidationPipe } from 'nestjs-zod';
import { SETTINGS } from '../config/settings';
import { ErrorFilter } from './error.filter';
import { IdempotencyService } from './idempotency.service';
import { createLoggerOptions } from './logging';
import { StorableTextPipe } from './storable-text.pipe';
import { ProfileMutex } from './write-transaction.interceptor';

@Global()
@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: createLoggerOptions,
    }),
  ],
  providers: [
    IdempotencyService,
    ProfileMutex,
    ThrottlerStorageService,
    { provide: APP_FILTER, useClass: ErrorFilter },
    // Pipes run in this order.
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_PIPE, useClass: StorableTextPipe },
  ],
  exports: [IdempotencyService, ProfileMutex, ThrottlerStorageService],
})
export class HttpModule {}
