export default function IncomingMessageBanner() {
  return null;
}
