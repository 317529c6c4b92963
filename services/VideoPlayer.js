import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";

function configurePlayer(player) {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = "mixWithOthers";
  player.keepScreenOnWhilePlaying = false;
}

/** A silent looping video without controls. */
export default function VideoPlayer({ uri, isPlaying, style }) {
  const player = useVideoPlayer(uri, configurePlayer);

  useEffect(() => {
    if (isPlaying) {
      player.play();
    } else {
      player.pause();
    }
  }, [isPlaying, player]);

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      // Android's default SurfaceView ignores the rounded corners of its parent.
      surfaceType="textureView"
      style={style}
    />
  );
}
