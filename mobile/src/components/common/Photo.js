import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useApi } from '../../context/DataContext';
import { useOverlays } from '../../context/OverlayContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { getFilePath } from '../../services/files';
import { RADII, SIZES, SPACING } from '../../styles/tokens';

/** An upload by its `fileKey`, as a thumbnail unless `isFullSize`, or a local file by its `uri`. */
export function Photo({ fileKey, uri, isFullSize, style, ...props }) {
  const api = useApi();
  const source = useMemo(
    () => (uri ? { uri } : api.getSource(getFilePath(fileKey, isFullSize ? null : 'thumbnail'))),
    [api, uri, fileKey, isFullSize],
  );
  return (
    <Image source={source} recyclingKey={fileKey} style={[useStyles().photo, style]} {...props} />
  );
}

export function Thumbnail({ size = SIZES.thumbnail, ...props }) {
  return <Photo style={{ width: size, height: size }} {...props} />;
}

/** One cell of a PhotoGrid, for the grid's `children`. */
export function PhotoCell({ columnCount = 3, aspectRatio = 1, children }) {
  return (
    <View style={[useStyles().cell, { width: `${100 / columnCount}%` }]}>
      <View style={{ aspectRatio }}>{children}</View>
    </View>
  );
}

/**
 * `photos` are `{fileKey or uri, label?, detail?}`, and open full screen with both texts.
 * With `onRemove(photo)`, each has a remove button.
 */
export function PhotoGrid({ photos, columnCount, aspectRatio, onRemove, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showPhotos } = useOverlays();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoCell key={index} columnCount={columnCount} aspectRatio={aspectRatio}>
          <Touchable
            aria-label={photo.label ?? t('common.photoNumber', { number: index + 1 })}
            style={styles.fill}
            onPress={() => showPhotos(photos, index)}
          >
            <Photo fileKey={photo.fileKey} uri={photo.uri} style={styles.fill} />
            {photo.label && (
              <View style={styles.label}>
                <AppText variant="micro" color="onBrand" maxFontSizeMultiplier={1.3}>
                  {photo.label}
                </AppText>
              </View>
            )}
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('common.removePhoto', { number: index + 1 })}
              style={styles.removeTarget}
              onPress={() => onRemove(photo)}
            >
              <View style={styles.removeMark}>
                <Icon name="close" color="onBrand" size={SIZES.smallIcon} />
              </View>
            </Touchable>
          )}
        </PhotoCell>
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { borderRadius: RADII.photo, backgroundColor: colors.brandTint },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  fill: { flex: 1 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 6,
  },
  removeMark: { padding: 6, borderRadius: RADII.pill, backgroundColor: colors.photoLabel },
  label: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '90%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.photo,
    backgroundColor: colors.photoLabel,
  },
}));
