const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';

/** Returns `{token, user}`, or null. The user is stored too, so that a launch needs no network. */
export async function loadSession({ secureStore, storage }) {
  const [token, userJson] = await Promise.all([
    secureStore.getItem(TOKEN_KEY),
    storage.getItem(USER_KEY),
  ]);
  return token && userJson ? { token, user: JSON.parse(userJson) } : null;
}

export async function saveSession({ secureStore, storage }, { token, user }) {
  await secureStore.setItem(TOKEN_KEY, token);
  await saveSessionUser({ storage }, user);
}

export function saveSessionUser({ storage }, user) {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function deleteSession({ secureStore, storage }) {
  await Promise.all([secureStore.removeItem(TOKEN_KEY), storage.removeItem(USER_KEY)]);
}
