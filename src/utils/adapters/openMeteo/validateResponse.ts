import { type Schema, ValidationError } from 'yup';

/** Validates `body` without type coercion. */
export function validateResponse<T>(schema: Schema<T>, body: unknown): T {
  try {
    return schema.validateSync(body, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // A ValidationError holds the whole body, whose coordinates must not reach the log.
    throw new Error(`Invalid ${error.path || 'body'} in Open-Meteo response`);
  }
}
