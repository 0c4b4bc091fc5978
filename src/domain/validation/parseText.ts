import {
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
} from '../../constants/limits';
import type { ParseResult } from './ParseResult';

const TEXT_RULES = {
  projectName: { label: 'Project name', maxLength: MAX_PROJECT_NAME_LENGTH, isRequired: true },
  label: { label: 'Label', maxLength: MAX_LABEL_LENGTH, isRequired: false },
  station: { label: 'Station', maxLength: MAX_LABEL_LENGTH, isRequired: true },
  target: { label: 'Target', maxLength: MAX_LABEL_LENGTH, isRequired: false },
  notes: { label: 'Notes', maxLength: MAX_NOTES_LENGTH, isRequired: false },
};

type TextName = keyof typeof TEXT_RULES;

/** Trims typed text and checks its length in Unicode code points. */
export function parseText(text: string, textName: TextName): ParseResult<string> {
  const { label, maxLength, isRequired } = TEXT_RULES[textName];
  const value = text.trim();
  const characterCount = Array.from(value.normalize('NFC')).length;

  if (isRequired && characterCount === 0) return { error: `Enter a ${label.toLowerCase()}` };
  if (characterCount > maxLength) {
    return { error: `${label} can have at most ${maxLength} characters (now ${characterCount})` };
  }
  return { value };
}

/** Returns a key that is equal for names that differ only in case, spacing or Unicode form. */
export function getComparisonKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}
