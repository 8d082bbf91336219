/** The name of the other side of `thread`, as `user` knows it. */
export function getThreadTitle(t, thread, user) {
  const isOwnThread = thread.participants[0] === user.id;
  return isOwnThread ? (thread.crewName ?? t('chat.supportName')) : thread.userName;
}
