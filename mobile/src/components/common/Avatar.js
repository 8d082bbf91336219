import { View } from 'react-native';

import { AppText } from './AppText';
import { Photo } from './Photo';
import { useTheme } from '../../context/ThemeContext';
import { RADII, SIZES } from '../../styles/tokens';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

export function Avatar({ name, photoKey, size = SIZES.touchTarget }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: RADII.pill };
  if (photoKey) return <Photo fileKey={photoKey} style={shape} />;
  return (
    <View
      aria-hidden
      style={[
        shape,
        { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brandTint },
      ]}
    >
      <AppText
        variant={size > SIZES.thumbnail ? 'title' : 'row'}
        color="brandForeground"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
