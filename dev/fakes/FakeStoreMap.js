export default function FakeStoreMap() {
  return null;
}
