import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import { JobHandler, type JobHandlerOptions } from './job-handler.decorator';

interface RegisteredHandler extends JobHandlerOptions {
  handleJob: (payload: unknown) => Promise<void>;
}

@Injectable()
export class JobHandlerRegistry {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly metadataScanner: MetadataScanner,
    private readonly reflector: Reflector,
  ) {}

  /** Lists the `@JobHandler` methods of this process's providers. */
  listHandlers(): RegisteredHandler[] {
    return this.discovery
      .getProviders()
      .filter(
        ({ instance, metatype }) =>
          instance && instance.constructor === metatype,
      )
      .flatMap(({ instance }) =>
        this.metadataScanner
          .getAllMethodNames(Object.getPrototypeOf(instance))
          .flatMap(methodName => {
            const options = this.reflector.get(
              JobHandler,
              instance[methodName],
            );
            const handleJob = (payload: unknown): Promise<void> =>
              instance[methodName](payload);
            return options ? [{ ...options, handleJob }] : [];
          }),
      );
  }
}
