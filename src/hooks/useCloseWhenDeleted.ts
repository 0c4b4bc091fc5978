import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the screen once its project or record has been deleted, here or in another tab. */
export function useCloseWhenDeleted(isDeleted: boolean): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
}
