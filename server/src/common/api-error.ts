export type ErrorDetails = Record<string, string | number>;

/** A refusal that the client can act on. The app translates `code` and interpolates `details`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `${resourceName} "${id}" does not exist.`);
  }
}
