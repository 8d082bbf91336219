import { ScrollView, StyleSheet } from 'react-native';

import { SIZES } from '../../../styles/tokens';

export const DAY_WIDTH_STYLE = { flexGrow: 1, flexShrink: 0, width: SIZES.touchTarget };

/** A row of children with DAY_WIDTH_STYLE, which scrolls when their touch targets overflow it. */
export function DayRow({ style, ...props }) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
});
