export default function createFakeFileSharing() {
  return {};
}
