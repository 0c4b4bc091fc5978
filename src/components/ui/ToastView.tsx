import { useAtom } from 'jotai';
import { View } from 'react-native';

import { type Toast, toastAtom } from '@/src/atoms/toast';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Toast['tone'], IconName> = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
};

export function ToastView() {
  const [toast, setToast] = useAtom(toastAtom);
  if (!toast) return null;

  const { tone, message, action } = toast;

  return (
    <View
      role="status"
      className={`min-h-12 w-full max-w-[480px] flex-row items-center gap-2.5 self-center rounded-control pl-4 ${tone === 'error' ? 'bg-danger' : 'bg-text'} ${action ? 'pointer-events-auto' : 'pointer-events-none pr-4'}`}
    >
      <Icon name={ICONS[tone]} color="background" />
      <Text variant="label" weight="semibold" color="background" className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
          className="min-h-12 justify-center self-stretch px-4"
        >
          <Text variant="label" weight="bold" color="background" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
