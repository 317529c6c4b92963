export default function NotificationPanel() {
  return null;
}
