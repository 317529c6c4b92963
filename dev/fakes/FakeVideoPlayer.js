export default function FakeVideoPlayer() {
  return null;
}
