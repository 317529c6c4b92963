export default function createFakeMedia() {
  return {};
}
