export default function LocationPanel() {
  return null;
}
