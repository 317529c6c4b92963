/** Keeps the session token in memory in front of the device's secure storage. */
export function createTokenCache(tokenStorage) {
  let tokenPromise = null;

  function getToken() {
    tokenPromise ??= tokenStorage.readToken().catch((error) => {
      // The keychain is unreadable before the first unlock; the next call reads it again.
      tokenPromise = null;
      throw error;
    });
    return tokenPromise;
  }

  async function setToken(token) {
    await tokenStorage.writeToken(token);
    tokenPromise = Promise.resolve(token);
  }

  async function clearToken() {
    tokenPromise = Promise.resolve(null);
    await tokenStorage.deleteToken();
  }

  return { getToken, setToken, clearToken };
}
