import { Module } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE, Reflector } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import { ZodValidationPipe } from 'nestjs-zod';
import { SETTINGS } from '../config/settings';
import { ErrorFilter } from './error.filter';
import { FileUploadInterceptor } from './file-upload';
import { IdempotencyService } from './idempotency.service';
import { createLoggerOptions } from './logging';
import { createThrottlerOptions } from './rate-limit';
import { StorableTextPipe } from './storable-text.pipe';
import { WriteTransactionInterceptor } from './write-transaction.interceptor';

@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: createLoggerOptions,
    }),
    ThrottlerModule.forRootAsync({
      inject: [SETTINGS, Reflector],
      useFactory: createThrottlerOptions,
    }),
  ],
  providers: [
    IdempotencyService,
    { provide: APP_FILTER, useClass: ErrorFilter },
    // Interceptors and pipes run in this order.
    { provide: APP_INTERCEPTOR, useClass: FileUploadInterceptor },
    { provide: APP_INTERCEPTOR, useClass: WriteTransactionInterceptor },
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_PIPE, useClass: StorableTextPipe },
  ],
})
export class HttpModule {}
