import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readFixture(relativePath: string) {
  return readFileSync(join(__dirname, '../fixtures', relativePath), 'utf8');
}
