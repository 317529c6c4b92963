export default function LocationPrompts() {
  return null;
}
