import {createStore} from 'zustand/vanilla';
import {memoizePerVault, type Vault} from '../Services/Vault/vault';

interface PlaybackState {
  /** The player that started a video last. Every other player pauses. */
  activePlayerId: string | null;
  isMuted: boolean;
  /** Shared by the inline player and the viewer, so that each continues where the other stopped. */
  positionSecByMediaId: Record<string, number | undefined>;
}

export const getPlaybackStore = memoizePerVault(() =>
  createStore<PlaybackState>(() => ({
    activePlayerId: null,
    isMuted: false,
    positionSecByMediaId: {},
  })),
);

export const setPlaybackPosition = (
  vault: Vault,
  mediaId: string,
  positionSec: number,
): void =>
  getPlaybackStore(vault).setState(({positionSecByMediaId}) => ({
    positionSecByMediaId: {...positionSecByMediaId, [mediaId]: positionSec},
  }));
