import { PHOTO_LIMIT_BY_OWNER_TYPE } from '../../Domain/photoRules';
import Text from '../Text';

const PhotoCount = ({ ownerType, photoCount, style }) => {
  const photoLimit = PHOTO_LIMIT_BY_OWNER_TYPE[ownerType];

  return (
    <Text variant="caption" color="textSecondary" style={style}>
      {photoCount > photoLimit
        ? `${photoCount} photos`
        : `${photoCount} of ${photoLimit}`}
    </Text>
  );
};

export default PhotoCount;
