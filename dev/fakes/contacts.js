export default function createFakeContacts() {
  return {};
}
