import { useAtomValue } from 'jotai';
import upperFirst from 'lodash/upperFirst';

import { sightAnglesAtom } from '@/src/atoms/instrument';
import { describeVerticalAngle } from '@/src/domain/format/describeOrientation';
import {
  formatHorizontalAngle,
  formatVerticalAngle,
  getCompassPoint,
} from '@/src/domain/format/formatAngles';
import { useLayout } from '@/src/hooks/useLayout';

import { ReadoutCard } from '../capture/ReadoutCard';
import { Columns } from '../ui/Columns';

export function TheodoliteReadouts() {
  const { hasTwoPanes } = useLayout();
  const sight = useAtomValue(sightAnglesAtom);

  return (
    <Columns isStacked={hasTwoPanes} className={hasTwoPanes ? 'gap-3' : 'gap-2'}>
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
    </Columns>
  );
}
