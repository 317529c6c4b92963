import Banner from "./Banner";

/** Shows why an action failed. Renders nothing without a `message`. */
export default function ErrorBanner({ message, ...bannerProps }) {
  return message ? (
    <Banner {...bannerProps} tone="red" icon="alert-circle-outline" message={message} />
  ) : null;
}
