import { useAtomValue } from 'jotai';

import { isSightUnstableAtom, theodoliteAtoms } from '@/src/atoms/instrument';
import { CaptureLayout } from '@/src/components/capture/CaptureLayout';
import { Reticle } from '@/src/components/theodolite/Reticle';
import { TheodoliteReadouts } from '@/src/components/theodolite/TheodoliteReadouts';
import { TraverseInputs } from '@/src/components/theodolite/TraverseInputs';
import { IconBadge } from '@/src/components/ui/IconBadge';
import { Notice } from '@/src/components/ui/Notice';
import { Screen } from '@/src/components/ui/Screen';
import { createShotDraft } from '@/src/domain/capture/createDraft';
import { computeReticlePose } from '@/src/domain/capture/instrumentPose';
import { useCapture } from '@/src/hooks/capture/useCapture';
import { useSensorSession } from '@/src/hooks/capture/useSensorSession';
import { useTraverseFields } from '@/src/hooks/capture/useTraverseFields';
import { TabHeader } from '@/src/navigation/TabHeader';

export function TheodoliteScreen() {
  const isSightUnstable = useAtomValue(isSightUnstableAtom);
  const fields = useTraverseFields();
  const sensors = useSensorSession(theodoliteAtoms, computeReticlePose);
  const actions = useCapture({
    atoms: theodoliteAtoms,
    sensors,
    createDraft: (capture) => createShotDraft(capture, fields.values),
    inputError: fields.errors.station ?? fields.errors.target,
  });

  return (
    <Screen header={<TabHeader />}>
      <CaptureLayout
        atoms={theodoliteAtoms}
        actions={actions}
        recordType="shots"
        instrument={<Reticle pose={sensors.pose} />}
        readouts={<TheodoliteReadouts />}
        inputs={<TraverseInputs fields={fields} />}
        notice={
          isSightUnstable && (
            <Notice
              color="warning"
              graphic={<IconBadge icon="phone-portrait-outline" tone="warning" />}
              title="Hold the device upright"
              message="Aim its back at the target. The horizontal angle is unstable straight up or down."
            />
          )
        }
      />
    </Screen>
  );
}
