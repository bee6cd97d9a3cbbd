import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <Row>
      <Text role="heading" variant="subheading" grow>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="caption" color="textMuted">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from making the heading taller.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
