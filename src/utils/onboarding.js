/** Returns the route of the first onboarding step that `session` lacks, else the Feed's. */
export function getStartPath(session) {
  if (!session) {
    return '/sign-in';
  }
  if (!session.user.displayName) {
    return '/name';
  }
  return session.user.homePoint ? '/' : '/location';
}
