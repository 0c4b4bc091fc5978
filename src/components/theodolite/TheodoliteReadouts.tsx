import { useAtomValue } from 'jotai';
import upperFirst from 'lodash/upperFirst';

import { sightAnglesAtom } from '@/src/atoms/instrument';
import { describeVerticalAngle } from '@/src/domain/format/describeOrientation';
import {
  formatHorizontalAngle,
  formatVerticalAngle,
  getCompassPoint,
} from '@/src/domain/format/formatAngles';

import { ReadoutCard, ReadoutGroup } from '../capture/ReadoutCard';

export function TheodoliteReadouts() {
  const sight = useAtomValue(sightAnglesAtom);

  return (
    <ReadoutGroup>
      <ReadoutCard
        label="Horizontal"
        readout={
          sight && {
            value: formatHorizontalAngle(sight.horizontalAngle),
            description: upperFirst(getCompassPoint(sight.horizontalAngle).name),
          }
        }
      />
      <ReadoutCard
        label="Vertical"
        readout={
          sight && {
            value: formatVerticalAngle(sight.verticalAngle),
            description: describeVerticalAngle(sight.verticalAngle),
          }
        }
      />
    </ReadoutGroup>
  );
}
