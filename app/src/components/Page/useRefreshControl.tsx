import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';

/** Calls `onRefresh` on a pull, and silently whenever the user returns to the screen. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const latestOnRefresh = useRef(onRefresh);
  const hasLostFocus = useRef(false);

  useEffect(() => {
    latestOnRefresh.current = onRefresh;
  });
  useFocusEffect(
    useCallback(() => {
      if (hasLostFocus.current) {
        // Starting the requests at once would delay the screen's first frame.
        setTimeout(() => latestOnRefresh.current?.(), 0);
      }
      return () => {
        hasLostFocus.current = true;
      };
    }, []),
  );

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.text}
      />
    )
  );
}
