import {createStore} from 'zustand/vanilla';
import {memoizePerVault, type Vault} from './Vault/vault';

/** A banner at the top of the Vault screen. It stays until it is dismissed or the app ends. */
export interface Notice {
  /** A notice replaces the one with the same id. */
  id: string;
  tone: 'info' | 'success' | 'warning';
  title: string;
  message: string;
  action?: {label: string} & (
    | {route: 'Backups' | 'Repair' | 'Storage' | 'MissingMedia' | 'ConnectX'}
    | {run(): Promise<void>}
  );
}

export const getNoticeStore = memoizePerVault(() =>
  createStore<{notices: Notice[]}>(() => ({notices: []})),
);

export const dismissNotice = (vault: Vault, noticeId: string): void =>
  getNoticeStore(vault).setState(({notices}) => ({
    notices: notices.filter(notice => notice.id !== noticeId),
  }));

export const showNotice = (vault: Vault, notice: Notice): void =>
  getNoticeStore(vault).setState(({notices}) => ({
    notices: [notice, ...notices.filter(({id}) => id !== notice.id)],
  }));
