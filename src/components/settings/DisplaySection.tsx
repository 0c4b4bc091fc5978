import { LOCATION_FORMAT_LABELS } from '@/src/domain/coordinates/formatLocation';

import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { ChoiceSetting } from './ChoiceSetting';

export function DisplaySection() {
  return (
    <Section title="Display">
      <ListCard>
        <ChoiceSetting
          name="locationFormat"
          options={LOCATION_FORMAT_LABELS}
          icon="location-outline"
          title="Location format"
          description="WGS84. Exports include both."
        />
        <ChoiceSetting
          name="planeNotation"
          options={{ strike: 'Strike/dip', dipDirection: 'Dip direction/dip' }}
          icon="layers-outline"
          title="Plane notation"
          description="Strike 045/30 is dip direction 135/30"
        />
        <ChoiceSetting
          name="appearance"
          options={{ system: 'System', light: 'Light', dark: 'Dark' }}
          icon="contrast-outline"
          title="Appearance"
          description="Light is easiest to read in sunshine"
        />
      </ListCard>
    </Section>
  );
}
