import { BACKUP_FORMAT } from './backup';

/** Recognizes a backup without parsing it, so that a truncated one is recognized too. */
export function hasBackupMarker(text: string): boolean {
  return text.startsWith('{') && text.includes(`"${BACKUP_FORMAT}"`);
}
