export default function createFakeLiveActivity() {
  return {};
}
