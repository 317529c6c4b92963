export default function createFakeSms() {
  return {};
}
