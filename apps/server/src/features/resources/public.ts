export { copySessionResources } from './service';
export { openUpload, releaseUploads, settleSource } from './uploads';
