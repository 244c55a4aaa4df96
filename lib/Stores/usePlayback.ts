import {useCallback, useEffect, useId, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {MediaItem} from '../../types/post';
import type {VideoViewHandle, VideoViewProps} from '../../types/views';
import {getPlaybackStore, setPlaybackPosition} from './playbackStore';
import type {MediaSource} from './useMediaSource';
import {useVault} from './vaultContext';

interface PlaybackOptions {
  /** False while the player is off screen. It then pauses and releases its video view. */
  isActive: boolean;
  /** Has no effect under Reduce Motion or on a source that must not load automatically. */
  shouldAutoPlay: boolean;
}

export interface Playback {
  /** Null while only the poster shows. */
  viewProps: VideoViewProps | null;
  isPlaying: boolean;
  isBuffering: boolean;
  hasFailed: boolean;
  isMuted: boolean;
  positionSec: number;
  /** 0 while unknown. */
  durationSec: number;
  play(): void;
  pause(): void;
  toggleMute(): void;
  seek(positionSec: number): void;
  /** Playback is suspended while `isScrubbing` is true. */
  setIsScrubbing(isScrubbing: boolean): void;
}

/** The state of one player. A GIF loops muted and plays beside other players; videos play one at a time. */
export const usePlayback = (
  item: MediaItem,
  source: MediaSource,
  {isActive, shouldAutoPlay}: PlaybackOptions,
): Playback => {
  const vault = useVault();
  const store = getPlaybackStore(vault);
  const playerId = useId();
  const viewRef = useRef<VideoViewHandle>(null);
  const isLooping = item.kind === 'gif';
  const isMuted = useStore(store, state => state.isMuted) || isLooping;
  const positionSec = useStore(
    store,
    state => state.positionSecByMediaId[item.id] ?? 0,
  );
  const [hasStarted, setHasStarted] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);
  const [durationSec, setDurationSec] = useState(item.durationSec ?? 0);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  // A loaded view keeps its URI, so that a download that finishes does not restart the stream.
  const [loadedUri, setLoadedUri] = useState<string | null>(null);

  const uri = loadedUri ?? source.uri;
  const hasFailed = uri !== null && uri === failedUri;
  const hasView = isActive && hasStarted && uri !== null && !hasFailed;
  const isPaused = !isPlaying || isScrubbing;

  const pause = useCallback(() => setIsPlaying(false), []);
  const play = useCallback(() => {
    setFailedUri(null);
    setHasStarted(true);
    setIsPlaying(true);
    if (!isLooping) {
      store.setState({activePlayerId: playerId});
    }
  }, [isLooping, playerId, store]);

  const isMotionReduced = useReducedMotion();
  // A position means that the user has started this stream already.
  const canLoad =
    source.uri !== null && (source.canAutoLoad || positionSec > 0);
  const isAutoPlayDue =
    isActive && shouldAutoPlay && !isMotionReduced && canLoad;
  const hasAutoPlayedRef = useRef(false);
  useEffect(() => {
    if (isAutoPlayDue && !hasAutoPlayedRef.current) {
      play();
    }
    hasAutoPlayedRef.current =
      isActive && (isAutoPlayDue || hasAutoPlayedRef.current);
  }, [isActive, isAutoPlayDue, play]);

  useEffect(() => {
    if (hasView) {
      return () => {
        pause();
        setLoadedUri(null);
      };
    }
  }, [hasView, pause]);

  useEffect(() => {
    if (isPlaying && !isLooping) {
      const unsubscribers = [
        store.subscribe(state => state.activePlayerId !== playerId && pause()),
        vault.appLifecycle.subscribe(pause),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    }
  }, [isLooping, isPlaying, pause, playerId, store, vault]);

  const seek = (newPositionSec: number): void => {
    setPlaybackPosition(vault, item.id, newPositionSec);
    viewRef.current?.seek(newPositionSec);
  };

  return {
    viewProps: hasView
      ? {
          ref: viewRef,
          uri,
          isPaused,
          isMuted,
          isLooping,
          onLoad: loadedDurationSec => {
            setLoadedUri(uri);
            setIsBuffering(false);
            if (Number.isFinite(loadedDurationSec) && loadedDurationSec > 0) {
              setDurationSec(loadedDurationSec);
            }
            if (positionSec > 0) {
              seek(positionSec);
            }
          },
          onProgress: newPositionSec => {
            if (loadedUri && !isPaused && !isLooping) {
              setPlaybackPosition(vault, item.id, newPositionSec);
            }
          },
          onBufferingChange: setIsBuffering,
          onEnd: () => {
            if (!isScrubbing) {
              setHasStarted(false);
              setPlaybackPosition(vault, item.id, 0);
            }
          },
          // When a stream fails after its download has finished, the file takes over.
          onError: () => {
            setFailedUri(uri);
            setLoadedUri(null);
          },
        }
      : null,
    isPlaying,
    isBuffering: hasView && isPlaying && (isBuffering || loadedUri === null),
    hasFailed,
    isMuted,
    positionSec,
    durationSec,
    play,
    pause,
    toggleMute: () => store.setState({isMuted: !isMuted}),
    seek,
    setIsScrubbing,
  };
};
