import { View } from 'react-native';

import { AppText } from './AppText';
import { useFormatters } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII, SIZES } from '../../styles/tokens';
import { getBusinessDate } from '../../utils/dates';

/** The weekday and day of the month of `instant`, in Spain. */
export function DateTile({ instant }) {
  const { formatDate } = useFormatters();
  const textProps = { color: 'brandForeground', allowFontScaling: false, role: undefined };
  return (
    <View accessible aria-label={formatDate(instant, 'full')} style={useStyles().tile}>
      <AppText variant="micro" {...textProps}>
        {formatDate(instant, 'weekday').toUpperCase()}
      </AppText>
      <AppText variant="section" {...textProps} style={{ lineHeight: 21 }}>
        {Number(getBusinessDate(instant).slice(-2))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.photo,
    backgroundColor: colors.brandTint,
  },
}));
