const UNAVAILABLE_ERROR_CODES = ['post_removed', 'user_blocked', 'not_found'];

/**
 * Converts a definitive refusal into `{unavailableCode}` and rethrows any other error.
 * As query data it replaces the cached post, which a query error would keep.
 */
export function toUnavailablePost(error) {
  if (!UNAVAILABLE_ERROR_CODES.includes(error.code)) {
    throw error;
  }
  return { unavailableCode: error.code };
}
