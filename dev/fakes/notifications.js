export default function createFakeNotifications() {
  return {};
}
