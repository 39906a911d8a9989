import { MAX_STAR_COUNT } from './limits';

export const STAR_VALUES = Array.from({ length: MAX_STAR_COUNT }, (_, index) => index + 1);
