import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { settingsAtom } from '@/src/atoms/settings';
import { parseAngle } from '@/src/domain/validation/parseAngle';
import { useUpdateSettings } from '@/src/hooks/useUpdateSettings';

import { AngleField } from '../ui/AngleField';
import { Text } from '../ui/Text';

export function ManualDeclinationField() {
  const { declinationDeg } = useAtomValue(settingsAtom);
  const updateSettings = useUpdateSettings();
  const [text, setText] = useState(String(declinationDeg));
  const [confirmedDeg, setConfirmedDeg] = useState(declinationDeg);

  function handleChangeText(newText: string): void {
    setText(newText);
    // Invalid text restores the value from before the edit: typing "120" must not leave 12 in use.
    updateSettings({ declinationDeg: parseAngle(newText, 'declination').value ?? confirmedDeg });
  }

  return (
    <>
      <AngleField
        angleName="declination"
        value={text}
        error={parseAngle(text, 'declination').error}
        onChangeText={handleChangeText}
        onEndEditing={() => setConfirmedDeg(declinationDeg)}
      />
      <Text variant="caption" color="secondary">
        Degrees from −90 to +90. East is positive and west is negative.
      </Text>
    </>
  );
}
