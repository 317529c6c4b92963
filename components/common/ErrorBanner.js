import Banner from "./Banner";
import useAnnouncement from "../../hooks/useAnnouncement";

/** Shows why an action failed. Renders nothing without a `message`. */
export default function ErrorBanner({ message, ...bannerProps }) {
  useAnnouncement(message);

  return message ? (
    <Banner {...bannerProps} tone="red" icon="alert-circle-outline" message={message} />
  ) : null;
}
