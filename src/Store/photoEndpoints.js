import { AppError } from '../Domain/AppError';
import { isImageFileTruncated } from '../Domain/imageFile';
import { PHOTO_RESIZE_OPTIONS } from '../Domain/photoRules';
import {
  addPhoto,
  listPhotos,
  listPhotosByIds,
  removePhoto,
} from '../Repositories/photoRepository';
import localApi, { createDatabaseQueryFn, createQueryFn } from './localApi';

const resizePickedImage = async ({ fileStorage, imageResizer }, uri) => {
  if (isImageFileTruncated(await fileStorage.readBytes(uri))) {
    throw new AppError(
      'photo_unreadable',
      `The image at uri=${uri} is empty or truncated`,
    );
  }
  return imageResizer.resizeImage(uri, PHOTO_RESIZE_OPTIONS);
};

const addPickedPhoto = async (services, { uri, ...owner }) => {
  try {
    const image = await resizePickedImage(services.platform, uri);
    return await addPhoto(services, { ...owner, ...image });
  } finally {
    // `uri` is the picker's full-size copy. If it cannot be deleted, the OS purges it later.
    await services.fileStorage.deleteTemporaryFile(uri).catch(() => {});
  }
};

const photoApi = localApi.injectEndpoints({
  endpoints: build => ({
    listPhotos: build.query({
      queryFn: createDatabaseQueryFn(listPhotos),
      providesTags: ['Photo'],
    }),
    listPhotosByIds: build.query({
      queryFn: createDatabaseQueryFn(listPhotosByIds),
      providesTags: ['Photo'],
    }),
    addPhoto: build.mutation({
      queryFn: createQueryFn(addPickedPhoto),
      invalidatesTags: ['Photo', 'WorkOrder'],
    }),
    removePhoto: build.mutation({
      queryFn: createQueryFn(removePhoto),
      invalidatesTags: ['Photo', 'WorkOrder'],
    }),
  }),
});

export const {
  useAddPhotoMutation,
  useListPhotosByIdsQuery,
  useListPhotosQuery,
  useRemovePhotoMutation,
} = photoApi;

// Not an endpoint: RTK Query delays every invalidation while a query is pending, so a slow download
// would keep local saves off the screen.
export const downloadPhoto =
  photoId =>
  async (dispatch, _getState, { sync }) => {
    await sync.downloadPhoto(photoId);
    dispatch(localApi.util.invalidateTags(['Photo']));
  };
