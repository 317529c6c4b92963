export default function InvitePanel() {
  return null;
}
