export { MAX_LEVEL, RANGES } from '../database/vocabulary';
