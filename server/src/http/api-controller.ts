import { Controller, RequestMethod, UseInterceptors } from '@nestjs/common';
import { METHOD_METADATA } from '@nestjs/common/constants';
import { FileUploadInterceptor } from './file-upload';
import { WriteTransactionInterceptor } from './write-transaction.interceptor';

function isWriteHandler(handler: object): boolean {
  const method = Reflect.getMetadata(METHOD_METADATA, handler);
  return method !== undefined && method !== RequestMethod.GET;
}

/**
 * Declares a controller, each of whose write routes receives its upload and then runs in a
 * transaction. Global interceptors would do the same, but add half to the cost of a small read.
 */
export function ApiController(path: string = '/'): ClassDecorator {
  return controller => {
    const { prototype } = controller;
    const descriptors = Object.getOwnPropertyDescriptors(prototype);
    const addInterceptors = UseInterceptors(
      FileUploadInterceptor,
      WriteTransactionInterceptor,
    );
    for (const [name, descriptor] of Object.entries(descriptors)) {
      if (isWriteHandler(descriptor.value)) {
        addInterceptors(prototype, name, descriptor);
      }
    }
    Controller(path)(controller);
  };
}
