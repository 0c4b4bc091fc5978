import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { View } from 'react-native';

import { compassAtoms } from '@/src/atoms/instrument';
import { settingsAtom } from '@/src/atoms/settings';
import { CaptureLayout } from '@/src/components/capture/CaptureLayout';
import { CompassDial } from '@/src/components/compass/CompassDial';
import { CompassInputs } from '@/src/components/compass/CompassInputs';
import { CompassReadouts } from '@/src/components/compass/CompassReadouts';
import { HandsFreeNotice } from '@/src/components/compass/HandsFreeNotice';
import { HowToMeasureSheet } from '@/src/components/compass/HowToMeasureSheet';
import { IconButton } from '@/src/components/ui/IconButton';
import { Screen } from '@/src/components/ui/Screen';
import { createMeasurementDraft } from '@/src/domain/capture/createDraft';
import { computeDialPose } from '@/src/domain/capture/instrumentPose';
import { parseText } from '@/src/domain/validation/parseText';
import { useCapture } from '@/src/hooks/capture/useCapture';
import { useHandsFreeCapture } from '@/src/hooks/capture/useHandsFreeCapture';
import { useSensorSession } from '@/src/hooks/capture/useSensorSession';
import { TabHeader } from '@/src/navigation/TabHeader';

export function CompassScreen() {
  const navigation = useNavigation();
  const kind = useAtomValue(settingsAtom).measurementKind;
  const [label, setLabel] = useState('');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const labelError = parseText(label, 'label').error;

  const sensors = useSensorSession(compassAtoms, computeDialPose);
  const actions = useCapture({
    atoms: compassAtoms,
    sensors,
    createDraft: (capture) => createMeasurementDraft(capture, { kind, label }),
    inputError: labelError,
  });
  const { countdownSec, setIsArmed } = useHandsFreeCapture(sensors, actions);
  const isArmed = countdownSec !== null;

  return (
    <Screen
      header={
        <TabHeader>
          <IconButton icon="help" label="How to measure" onPress={() => setIsHelpOpen(true)} />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <CaptureLayout
        atoms={compassAtoms}
        actions={actions}
        recordType="measurements"
        instrument={
          <>
            <CompassDial pose={sensors.pose} kind={kind} />
            <View className="absolute right-0 top-1">
              <IconButton
                icon="timer-outline"
                label={isArmed ? 'Cancel hands-free capture' : 'Hands-free capture'}
                variant={isArmed ? 'filled' : 'outlined'}
                onPress={() => setIsArmed(!isArmed)}
              />
            </View>
          </>
        }
        readouts={<CompassReadouts kind={kind} />}
        inputs={
          <CompassInputs
            kind={kind}
            label={label}
            labelError={labelError}
            onChangeLabel={setLabel}
          />
        }
        notice={
          isArmed && (
            <HandsFreeNotice countdownSec={countdownSec} onCancel={() => setIsArmed(false)} />
          )
        }
      />
      {isHelpOpen && <HowToMeasureSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}
