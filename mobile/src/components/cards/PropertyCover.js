import { Photo } from '../common/Photo';
import { HouseScene } from '../illustrations/HouseScene';

/** The property's cover photo, or a drawing of its type. */
export function PropertyCover({ property, isFullSize, style }) {
  return property.coverPhotoKey ? (
    <Photo
      fileKey={property.coverPhotoKey}
      isFullSize={isFullSize}
      style={[{ borderRadius: 0 }, style]}
    />
  ) : (
    <HouseScene propertyType={property.type} style={style} />
  );
}
