/** An active post can be edited and closed. Done and closed are final. */
export function isPostActive(post) {
  return post.status === 'open' || post.status === 'in_progress';
}
