export * from './07-offlinePhotos.js';
export * from './08-reviewRequestGating.js';
export * from './09-showcaseExport.js';
export * from './10-locationDenied.js';
export * from './11-teamMemberLimits.js';
export * from './12-dataDeletion.js';
