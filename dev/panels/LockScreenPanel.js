export default function LockScreenPanel() {
  return null;
}
