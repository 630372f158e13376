import Fuse from 'fuse.js/basic';
import { countCodePoints } from '../../shared/text/unicodeText';
import { LIMITS } from '../records/limits';
import type { Symptom } from '../records/model';
import { getSymptomKey } from '../records/symptomNames';

const MAX_SUGGESTION_COUNT = 4;
// At the default threshold of 0.6, "hea" matches "nausea".
const MATCH_THRESHOLD = 0.3;

/** Returns past names that match `query`, except those equivalent to one of `excludedNames`. */
export type SuggestSymptomNames = (query: string, excludedNames: string[]) => string[];

/** Indexes the user's own symptom names. An empty query suggests the most recently saved. */
export function createSymptomSuggester(symptoms: readonly Symptom[]): SuggestSymptomNames {
  const recentNames = Array.from(new Set(symptoms.map(symptom => symptom.name).reverse()));
  const index = new Fuse(recentNames, { threshold: MATCH_THRESHOLD, ignoreDiacritics: true });

  return (query, excludedNames) => {
    const pattern = query.trim();
    if (countCodePoints(pattern) > LIMITS.symptomNameCodePoints) {
      return [];
    }
    const matches = pattern === '' ? recentNames : index.search(pattern).map(match => match.item);
    const excludedKeys = new Set(excludedNames.map(getSymptomKey));
    return matches
      .filter(name => !excludedKeys.has(getSymptomKey(name)))
      .slice(0, MAX_SUGGESTION_COUNT);
  };
}
