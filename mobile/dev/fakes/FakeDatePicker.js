import { TextInput } from 'react-native';

import { SPACING, TYPOGRAPHY } from '../../src/styles/tokens';

/** A text input that chooses the date once a whole one has been typed. */
export function FakeDatePicker({ theme, onChange }) {
  return (
    <TextInput
      autoFocus
      accessibilityLabel="YYYY-MM-DD"
      placeholder="YYYY-MM-DD"
      placeholderTextColor={theme.colors.textSecondary}
      style={[TYPOGRAPHY.body, { color: theme.colors.textPrimary, padding: SPACING.card }]}
      onChangeText={(text) => /^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text) && onChange(text)}
    />
  );
}
