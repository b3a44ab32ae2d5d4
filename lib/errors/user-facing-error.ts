/** An expected refusal. Its message is already translated into the owner's words. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
