import { ApiError, type ErrorDetails } from '../common/api-error';

/** The app shows this error beside the form field `field`. */
export class InvalidFieldError extends ApiError {
  constructor(
    code: string,
    field: string,
    message: string,
    details?: ErrorDetails,
  ) {
    super(400, code, message, { field, ...details });
  }
}
