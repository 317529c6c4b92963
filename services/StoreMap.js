export default function StoreMap() {
  return null;
}
