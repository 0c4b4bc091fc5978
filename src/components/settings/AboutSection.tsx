import { APP_VERSION } from '@/src/constants/app';
import { useServices } from '@/src/hooks/useServices';

import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AboutSection() {
  const { tileSource } = useServices();
  const credits = [
    `Map: ${tileSource.attribution}.`,
    'Declination: World Magnetic Model 2025, by NOAA NCEI and the British Geological Survey.',
    'Inter typeface by Rasmus Andersson. Icons by Ionic.',
  ];

  return (
    <Section title="About">
      <ListCard>
        <ListRow
          icon="compass-outline"
          title={`Dipmark ${APP_VERSION}`}
          description="No account and no tracking. Only map tiles use the network."
        />
        <ListRow icon="ribbon-outline" title="Credits" description={credits.join(' ')} />
      </ListCard>
    </Section>
  );
}
