export * from './AddPhotos';
export * from './PhotoGrid';
export * from './PhotoSheet';
export * from './PhotosSection';
export * from './PhotoTile';
export * from './UploadNotice';
