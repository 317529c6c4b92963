export default function createFakeLocation() {
  return {};
}
