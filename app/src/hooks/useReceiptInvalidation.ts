import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { queryClient } from '../services/queryClient';
import { useAttemptStore } from '../store/attemptStore';

/** For the tabs' screen. Marks every query stale when the server confirms an attempt's end. */
export function useReceiptInvalidation(): void {
  const navigation = useNavigation();
  const receiptCount = useAttemptStore(
    ({ attempts }) => attempts.filter(({ store }) => store.getState().receipt).length,
  );
  useEffect(() => {
    if (receiptCount > 0) {
      // Covered screens refetch when shown. Refetching them now would add to the deadline's load.
      void queryClient.invalidateQueries({
        refetchType: navigation.isFocused() ? 'active' : 'none',
      });
    }
  }, [receiptCount, navigation]);
}
