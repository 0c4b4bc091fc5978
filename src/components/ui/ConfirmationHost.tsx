import { useAtom } from 'jotai';
import { View } from 'react-native';

import { confirmationAtom } from '@/src/atoms/confirmation';

import { Button } from './Button';
import { Columns } from './Columns';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

export function ConfirmationHost() {
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', resolve } = confirmation;

  function closeDialog(isConfirmed: boolean): void {
    setConfirmation(null);
    resolve(isConfirmed);
  }

  return (
    <Overlay label={title} position="center" maxWidth={400} onClose={() => closeDialog(false)}>
      <ScrollArea className="shrink grow-0" contentClassName="gap-5 p-5">
        <View className="items-center gap-2">
          <IconBadge icon="trash-outline" tone="danger" size={56} />
          <Text role="heading" variant="heading" weight="bold" className="w-full text-center">
            {title}
          </Text>
          <Text color="secondary" className="w-full text-center">
            {message}
          </Text>
        </View>
        <Columns>
          <Button label={cancelLabel} variant="neutral" onPress={() => closeDialog(false)} />
          <Button label={confirmLabel} variant="danger" onPress={() => closeDialog(true)} />
        </Columns>
      </ScrollArea>
    </Overlay>
  );
}
