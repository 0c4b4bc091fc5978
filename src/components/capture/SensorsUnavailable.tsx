import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

export function SensorsUnavailable() {
  const navigation = useNavigation();

  return (
    <Card className="grow items-center justify-center gap-2 p-4">
      <IconBadge icon="compass-outline" tone="danger" size={56} />
      <Text variant="subheading" weight="semibold" className="text-center">
        Motion sensors unavailable
      </Text>
      <Text variant="label" color="secondary" className="mb-1 max-w-[320px] text-center">
        The compass is missing or has stopped responding, so Capture is off until it returns.
      </Text>
      <Button
        label="Add reading"
        icon="create-outline"
        variant="tinted"
        onPress={() => navigation.navigate('AddReading', {})}
      />
    </Card>
  );
}
