import type {ReactElement} from 'react';
import {useImperativeHandle, useMemo, useRef} from 'react';
import type {VideoRef} from 'react-native-video';
import Video from 'react-native-video';
import type {VideoViewProps} from '../../../types/views';

export const VideoView = ({
  ref,
  uri,
  isPaused,
  isMuted,
  isLooping,
  style,
  onLoad,
  onProgress,
  onBufferingChange,
  onEnd,
  onError,
}: VideoViewProps): ReactElement => {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);

  useImperativeHandle(
    ref,
    () => ({seek: positionSec => videoRef.current?.seek(positionSec)}),
    [],
  );

  return (
    <Video
      ref={videoRef}
      source={source}
      style={style}
      resizeMode="contain"
      paused={isPaused}
      muted={isMuted}
      repeat={isLooping}
      // iOS: the library mixes with other apps' audio for as long as every playing view is muted.
      ignoreSilentSwitch="ignore"
      // Android: taking the audio focus would pause other apps.
      disableFocus={isMuted}
      preventsDisplaySleepDuringVideoPlayback={!isLooping}
      onLoad={({duration}) => onLoad?.(duration)}
      onProgress={({currentTime}) => onProgress?.(currentTime)}
      onBuffer={({isBuffering}) => onBufferingChange?.(isBuffering)}
      // The library also reports the end of each loop.
      onEnd={isLooping ? undefined : () => onEnd?.()}
      onError={() => onError?.()}
    />
  );
};
