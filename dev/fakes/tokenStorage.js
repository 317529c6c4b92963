export default function createFakeTokenStorage(storage) {
  return {
    readToken: () => storage.getItem("token"),
    writeToken: (token) => storage.setItem("token", token),
    deleteToken: () => storage.removeItem("token"),
  };
}
