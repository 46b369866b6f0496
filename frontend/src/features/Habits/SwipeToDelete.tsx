import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../design/createStyles';
import { RADIUS, SPACING } from '../../design/tokens';

const ACTION_WIDTH = 96;

/** Calls onDelete after a swipe to the left, and slides children back. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete: () => void }>) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      overshootRight={false}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon icon={Trash} color="onAccent" />
          <Text variant="captionStrong" color="onAccent">
            Delete
          </Text>
        </View>
      )}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { borderRadius: RADIUS.card },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: ACTION_WIDTH,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.error,
  },
}));
