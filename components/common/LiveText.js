import ThemedText from "./ThemedText";
import useAnnouncement from "../../hooks/useAnnouncement";

/** A ThemedText whose string `children` a screen reader speaks whenever it changes. */
export default function LiveText(textProps) {
  useAnnouncement(textProps.children);

  return <ThemedText {...textProps} />;
}
