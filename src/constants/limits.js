/** Lengths in Unicode code points after trimming. */
export const TEXT_LIMITS = {
  displayName: { minLength: 2, maxLength: 40 },
  postTitle: { minLength: 5, maxLength: 80 },
  postBody: { minLength: 0, maxLength: 1000 },
  messageText: { minLength: 1, maxLength: 2000 },
  ratingComment: { minLength: 0, maxLength: 300 },
  reportDetails: { minLength: 0, maxLength: 500 },
  searchQuery: { minLength: 0, maxLength: 100 },
};

export const RADIUS_OPTIONS_KM = [1, 3, 5, 10];
export const DEFAULT_RADIUS_KM = 3;
export const MAX_RADIUS_KM = Math.max(...RADIUS_OPTIONS_KM);
export const VERIFICATION_CODE_LENGTH = 6;
export const MAX_STAR_COUNT = 5;
