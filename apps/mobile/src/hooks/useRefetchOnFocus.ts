/** Refreshes a tab's data each time the user comes back to it, since tabs stay mounted. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from './useAccount';

export function useRefetchOnFocus(key: string): void {
  const { queryClient } = useAccount().cache;
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: [key] }, { cancelRefetch: false });
    }, [queryClient, key]),
  );
}
