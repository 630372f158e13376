import uuid from 'react-native-uuid';
import { toTimestamp } from '../../shared/dates/localDate';
import type { AuditTimestamps } from './model';

export function createId(): string {
  return uuid.v4();
}

/** Returns the timestamps of a record written at `now`, keeping `existing.createdAt`. */
export function createAuditTimestamps(now: number, existing?: AuditTimestamps): AuditTimestamps {
  const updatedAt = toTimestamp(now);
  return { createdAt: existing?.createdAt ?? updatedAt, updatedAt };
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return id ? items.find(item => item.id === id) : undefined;
}
