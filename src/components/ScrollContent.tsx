import { useScrollToTop } from '@react-navigation/native';
import { type FC, type PropsWithChildren, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { SPACING } from '../theme';

interface ScrollContentProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

/** The scrolling body of a Screen, with the standard padding and gaps. */
const ScrollContent: FC<ScrollContentProps> = ({ onRefresh, children }) => {
  const refresh = useAsyncAction(async () => onRefresh?.());
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.run}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});

export default ScrollContent;
