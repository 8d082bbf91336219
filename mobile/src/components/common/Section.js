import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { SIZES, SPACING } from '../../styles/tokens';

export function Section({ title, actionLabel, onAction, children }) {
  return (
    <Column style={styles.section}>
      <Row justify="space-between">
        <AppText variant="section">{title}</AppText>
        {onAction && (
          <Touchable style={styles.action} onPress={onAction}>
            <AppText variant="row" color="brandForeground">
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

/** The sentence that opens a screen: where things stand, and whose move is next. */
export function Headline({ title, message }) {
  return (
    <Column gap="xs">
      <AppText variant="title">{title}</AppText>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  action: { justifyContent: 'center', minHeight: SIZES.touchTarget, marginVertical: -SPACING.gap },
});
