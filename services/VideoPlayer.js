export default function VideoPlayer() {
  return null;
}
