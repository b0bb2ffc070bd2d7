import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';

/** The tiled map reports no tile error, so tiles that have not loaded by then count as failed. */
export const TILE_TIMEOUT_MS = 8000;

type TileStatus = 'loading' | 'loaded' | 'failed';

/** Decides when the grid replaces the tiled map. `isTiledMapChosen` is false for the grid style. */
export const useTileStatus = (isTiledMapChosen: boolean) => {
  const {network} = useServices().adapters;
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  const [status, setStatus] = useState<TileStatus>('loading');

  useEffect(() => network.watchOnline(setIsOnline), [network]);

  const canLoadTiles = isTiledMapChosen && isOnline === true;
  if (!canLoadTiles && status !== 'loading') {
    setStatus('loading');
  }
  useEffect(() => {
    if (!canLoadTiles || status !== 'loading') {
      return undefined;
    }
    const timeout = setTimeout(() => setStatus('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [canLoadTiles, status]);

  return {
    shouldShowTiles: canLoadTiles && status !== 'failed',
    areTilesUnavailable:
      isTiledMapChosen && (isOnline === false || status === 'failed'),
    /** Null while a retry cannot help. */
    retryTiles: status === 'failed' ? () => setStatus('loading') : null,
    handleTilesLoaded: useCallback(() => setStatus('loaded'), []),
    handleTilesUnavailable: useCallback(() => setStatus('failed'), []),
  };
};
