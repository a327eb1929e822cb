export { createAnnouncement } from './createAnnouncement';
export { getOrCreateBoard } from './getOrCreateBoard';
export { requestUniversityCode, verifyUniversityEmail } from './universityEmail';
