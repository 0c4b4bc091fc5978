import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';

export function OpenCompassButton() {
  const navigation = useNavigation();

  return (
    <Button
      label="Open Compass"
      icon="compass-outline"
      onPress={() => navigation.navigate('Compass', { screen: 'TabRoot', pop: true })}
    />
  );
}
