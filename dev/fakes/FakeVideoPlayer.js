import { View } from "react-native";

const VIDEO_STYLE = { width: "100%", height: "100%", objectFit: "cover" };

export default function FakeVideoPlayer({ uri, isPlaying, style }) {
  return (
    <View style={style}>
      <video key={isPlaying} src={uri} autoPlay={isPlaying} loop muted style={VIDEO_STYLE} />
    </View>
  );
}
