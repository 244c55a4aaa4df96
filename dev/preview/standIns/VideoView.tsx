import {useEffect, useImperativeHandle, useRef} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {View} from 'react-native';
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
  const videoRef = useRef<HTMLVideoElement>(null);

  const applyPausedState = () => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // `play` rejects when a pause interrupts it; a load failure arrives as an error event.
      videoRef.current?.play().catch(() => {});
    }
  };

  useEffect(applyPausedState, [isPaused, uri]);

  useImperativeHandle(ref, () => ({
    seek: positionSec => {
      if (videoRef.current) {
        videoRef.current.currentTime = positionSec;
      }
    },
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        muted={isMuted}
        loop={isLooping}
        playsInline
        preload="auto"
        style={videoStyle}
        onLoadedMetadata={event => onLoad?.(event.currentTarget.duration)}
        onTimeUpdate={event => onProgress?.(event.currentTarget.currentTime)}
        onWaiting={() => onBufferingChange?.(true)}
        onCanPlay={() => onBufferingChange?.(false)}
        onSeeked={applyPausedState}
        onEnded={() => onEnd?.()}
        onError={() => onError?.()}
      />
    </View>
  );
};

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  pointerEvents: 'none',
};
