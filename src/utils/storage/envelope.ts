import { isIntegerInRange, isObject } from '../domain/guards';

const SCHEMA_VERSION = 1;

export class NewerVersionError extends Error {
  constructor(key: string, schemaVersion: number) {
    super(`Unsupported schemaVersion ${schemaVersion} for key ${key}`);
  }
}

export function encodeEnvelope(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns the unvalidated data of `rawValue`, or `undefined` if the envelope is corrupt.
 * @throws NewerVersionError if a later release wrote `rawValue`.
 */
export function decodeEnvelope(key: string, rawValue: string): unknown {
  const envelope = parseJson(rawValue);
  if (!isObject(envelope)) return undefined;
  if (isIntegerInRange(envelope.schemaVersion, SCHEMA_VERSION + 1, Infinity)) {
    throw new NewerVersionError(key, envelope.schemaVersion);
  }
  return envelope.schemaVersion === SCHEMA_VERSION ? envelope.data : undefined;
}
