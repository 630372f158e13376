import { memoizeByKey } from '../../shared/collections/memoizeByKey';
import { foldCase } from '../../shared/text/unicodeText';
import type { Symptom } from './model';

/** Returns a key that is equal for names differing only in case, spacing or Unicode form. */
export function getSymptomKey(name: string): string {
  return foldCase(name.replace(/\s+/g, ''));
}

/** Renames each symptom whose key matches one of `spellings`, so a name has one spelling. */
export function applySpellings(
  symptoms: readonly Symptom[],
  spellings: readonly string[],
): Symptom[] {
  const spellingsByKey = new Map(spellings.map(name => [getSymptomKey(name), name]));
  const getSpelling = memoizeByKey(
    (name: string) => spellingsByKey.get(getSymptomKey(name)) ?? name,
  );
  return symptoms.map(symptom => {
    const name = getSpelling(symptom.name);
    return name === symptom.name ? symptom : { ...symptom, name };
  });
}
