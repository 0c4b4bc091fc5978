import { View } from 'react-native';

import { useLayout } from '@/src/hooks/useLayout';

import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { type DrawingSubject, MeasuringDrawing } from './MeasuringDrawing';

const INSTRUCTIONS: { subject: DrawingSubject; title: string; text: string }[] = [
  {
    subject: 'plane',
    title: 'A plane',
    text: 'Lay the back flat on the surface, turned any way. Strike follows the right-hand rule.',
  },
  {
    subject: 'line',
    title: 'A line',
    text: 'Line up a long edge with the lineation or fold hinge. Either end can be lower.',
  },
  {
    subject: 'both',
    title: 'Both at once',
    text: 'Lay the back on the plane, then turn it until a long edge follows the line.',
  },
  {
    subject: 'overhang',
    title: 'An overhang',
    text: 'Press the back against the underside. You get the same reading as from above.',
  },
];

interface HowToMeasureSheetProps {
  onClose(): void;
}

export function HowToMeasureSheet({ onClose }: HowToMeasureSheetProps) {
  const { hasLargeText } = useLayout();

  return (
    <Sheet title="How to measure" onClose={onClose}>
      <ListCard>
        {INSTRUCTIONS.map(({ subject, title, text }) => (
          <View
            key={subject}
            className={`gap-3 p-3 ${hasLargeText ? 'flex-col' : 'flex-row items-center'}`}
          >
            <View aria-hidden>
              <MeasuringDrawing subject={subject} />
            </View>
            <View className="shrink gap-0.5">
              <Text weight="semibold">{title}</Text>
              <Text variant="label" color="secondary">
                {text}
              </Text>
            </View>
          </View>
        ))}
        <ListRow
          icon="timer-outline"
          title="Can’t reach the screen?"
          description="Tap the timer beside the dial for hands-free capture. You have 3 seconds to place the device. It saves one record once it has been still for a second, and gives up after 30."
        />
      </ListCard>
      <Section title="What spoils a reading">
        <ListCard>
          <ListRow
            icon="hammer-outline"
            tone="warning"
            title="Hammers and other steel"
            description="Keep them a metre away. Steel and magnetic rock can turn the compass without any warning."
          />
          <ListRow
            icon="magnet-outline"
            tone="warning"
            title="Magnetic cases"
            description="Take off any case, cover, mount or stylus that holds a magnet."
          />
          <ListRow
            icon="camera-outline"
            tone="warning"
            title="Camera bumps"
            description="A bump tilts the device by a degree or two. Use a flat case, or rest the device on a notebook with the bump over its edge."
          />
        </ListCard>
      </Section>
    </Sheet>
  );
}
