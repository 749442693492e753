export { copySessionResources } from './service';
export { fileNameOf, openUpload, releaseUploads, settleSource } from './uploads';
