import {useSetting} from './useSetting';

type XConnection = 'connected' | 'disconnected' | 'expired';

export const X_CONNECTION_LABELS: Record<XConnection, string> = {
  connected: 'Connected',
  disconnected: 'Not connected',
  expired: 'Sign-in expired',
};

export const useXConnection = (): XConnection => {
  const isConnected = useSetting('xConnected');
  const isExpired = useSetting('isXSessionExpired');
  if (isConnected) {
    return 'connected';
  }
  return isExpired ? 'expired' : 'disconnected';
};
