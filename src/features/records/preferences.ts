import type { Preferences, Records } from './model';

export function updatePreferences(records: Records, changes: Partial<Preferences>): Records {
  return { ...records, preferences: { ...records.preferences, ...changes } };
}
