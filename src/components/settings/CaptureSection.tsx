import { useAtomValue } from 'jotai';
import round from 'lodash/round';
import { View } from 'react-native';

import { settingsAtom } from '@/src/atoms/settings';
import { MAX_AVERAGING_SEC, MIN_AVERAGING_SEC } from '@/src/constants/limits';
import { useUpdateSettings } from '@/src/hooks/useUpdateSettings';

import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { SettingRow } from './SettingRow';

const AVERAGING_STEP_SEC = 0.1;

export function CaptureSection() {
  const { soundOn, averagingSec } = useAtomValue(settingsAtom);
  const updateSettings = useUpdateSettings();

  function changeAveraging(stepSec: number): void {
    updateSettings({ averagingSec: round(averagingSec + stepSec, 1) });
  }

  return (
    <Section title="Capture">
      <ListCard>
        <SwitchRow
          icon="volume-medium-outline"
          title="Capture sound"
          description="Stays quiet in silent mode"
          value={soundOn}
          onChange={(value) => updateSettings({ soundOn: value })}
        />
        <SettingRow
          icon="pulse-outline"
          title="Averaging window"
          description="Hold still for this long before you tap"
        >
          <View className="flex-row items-center justify-between rounded-full bg-secondary/10">
            <IconButton
              icon="remove"
              label="Shorten averaging window"
              isDisabled={averagingSec <= MIN_AVERAGING_SEC}
              onPress={() => changeAveraging(-AVERAGING_STEP_SEC)}
            />
            <Text aria-live="polite" variant="subheading" weight="semibold" isNumeric>
              {`${averagingSec.toFixed(1)} s`}
            </Text>
            <IconButton
              icon="add"
              label="Lengthen averaging window"
              isDisabled={averagingSec >= MAX_AVERAGING_SEC}
              onPress={() => changeAveraging(AVERAGING_STEP_SEC)}
            />
          </View>
        </SettingRow>
      </ListCard>
    </Section>
  );
}
