export { createMediaUpload, deleteMedia, getMediaDownloadUrls } from './mediaCallables';
