export default function JoinPrompt() {
  return null;
}
