import {
  type ArgumentMetadata,
  Injectable,
  type PipeTransform,
} from '@nestjs/common';
import { ApiError } from '../common/api-error';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function assertStorableText(value: unknown, field: string): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw new ApiError(
      400,
      'invalid_request',
      `${field} contains a NUL character or an unpaired surrogate.`,
      { field },
    );
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertStorableText(key, field);
      assertStorableText(child, key);
    }
  }
}

@Injectable()
export class StorableTextPipe implements PipeTransform {
  transform(value: unknown, metadata: ArgumentMetadata): unknown {
    if (metadata.type !== 'custom') {
      assertStorableText(value, metadata.data ?? metadata.type);
    }
    return value;
  }
}
