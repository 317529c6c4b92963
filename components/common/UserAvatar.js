import Avatar from "./Avatar";
import useUserName from "../../hooks/useUserName";

export default function UserAvatar({ userId, ...avatarProps }) {
  const { displayName } = useUserName(userId);

  return <Avatar {...avatarProps} name={displayName} />;
}
