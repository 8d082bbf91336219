import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput } from 'react-native';

import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../styles/tokens';
import { joinParts } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { useAnnouncement } from '../common/useAnnouncement';
import { ScrollToViewContext } from '../common/useScrollToView';

/**
 * A control with its `label` above, and its `errorMessage` or `hint` below. `ref.focus()`, which
 * react-hook-form calls on a form's first invalid field, scrolls it into view.
 */
export function Field({ ref, label, hint, errorMessage, children }) {
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }), [scrollToView]);
  useAnnouncement(errorMessage && joinParts(label, errorMessage));
  return (
    <Column ref={viewRef} gap="xs">
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {errorMessage ? (
        <AppText variant="caption" color="errorForeground" role="alert">
          {errorMessage}
        </AppText>
      ) : (
        Boolean(hint) && <AppText variant="caption">{hint}</AppText>
      )}
    </Column>
  );
}

export function InputFrame({ isFocused, hasError, children }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </Row>
  );
}

/** An input outside a form; in a form, use TextField. It takes TextInput's props. */
export function Input({
  label,
  hint,
  errorMessage,
  icon,
  trailing,
  isPassword,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <InputFrame isFocused={isFocused} hasError={Boolean(errorMessage)}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label ?? inputProps.placeholder}
          accessibilityHint={errorMessage ?? hint}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          selectionColor={Platform.select({ ios: colors.brand })}
          keyboardAppearance={scheme}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
        />
        {isPassword && (
          <InputButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </InputFrame>
    </Field>
  );
}

export function InputButton(props) {
  return <IconButton color="textSecondary" style={useStyles().button} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.errorForeground },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  button: { marginRight: -SPACING.gap, backgroundColor: 'transparent' },
}));
