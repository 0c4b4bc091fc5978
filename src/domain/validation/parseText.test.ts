import { getComparisonKey, parseText } from './parseText';

it('counts an emoji as one character', () => {
  expect(parseText('🪨'.repeat(40), 'label').error).toBeUndefined();
});

it('rejects a project name of 61 characters', () => {
  expect(parseText('x'.repeat(61), 'projectName').error).toBe(
    'Project name can have at most 60 characters (now 61)',
  );
});

it('rejects a blank project name', () => {
  expect(parseText(' \u00a0', 'projectName').error).toBe('Enter a project name');
});

it.each(['ÉCOLE 2', 'e\u0301cole 2', ' école\u00a0 2'])('compares "%s" as "école 2"', (name) => {
  expect(getComparisonKey(name)).toBe('école 2');
});
