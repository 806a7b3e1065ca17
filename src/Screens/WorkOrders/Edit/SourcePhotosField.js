import Field from '../../../Components/Field';
import PhotoProvider from '../../../Components/Photos/PhotoProvider';
import PhotoStrip from '../../../Components/Photos/PhotoStrip';
import { useListPhotosByIdsQuery } from '../../../Store/photoEndpoints';

const SourcePhotosField = ({ photoIds }) => {
  const { data: photos = [] } = useListPhotosByIdsQuery(photoIds);

  return (
    <PhotoProvider>
      <Field label="Photos from the inspection">
        <PhotoStrip ownerType="answer" photos={photos} />
      </Field>
    </PhotoProvider>
  );
};

export default SourcePhotosField;
