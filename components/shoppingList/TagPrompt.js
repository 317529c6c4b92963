export default function TagPrompt() {
  return null;
}
