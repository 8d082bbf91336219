import { AppText } from './AppText';
import { Icon } from './Icon';
import { PhotoCell } from './Photo';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../styles/tokens';

export function AddPhotoCell({ icon = 'camera', label, onPress }) {
  return (
    <PhotoCell>
      <Touchable aria-label={label} style={useStyles().button} onPress={onPress}>
        <Icon name={icon} size={26} />
        <AppText variant="micro" color="brandForeground" align="center" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    </PhotoCell>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.photo,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
  },
}));
