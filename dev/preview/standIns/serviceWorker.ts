import {X_MEDIA_HOSTS} from '../../../lib/Apis/postMedia';
import {
  mapToStandInUrl,
  STAND_IN_PATH_PREFIX,
} from '../../standInServer/standInUrl';

/** The service worker fails every request to X while this cache exists. */
export const OFFLINE_CACHE_NAME = 'offline';

/** Starts each page of a web view, so that the stand-in runs its scripts before the page's own. */
export const DOCUMENT_START_SCRIPT =
  "<script>frameElement?.dispatchEvent(new Event('documentstart'))</script>";

/** Registers public/serviceWorker.js and resolves once it handles this page's requests. */
export const startServiceWorker = async (): Promise<void> => {
  const {serviceWorker} = navigator;
  const config = JSON.stringify({
    documentStartScript: DOCUMENT_START_SCRIPT,
    offlineCacheName: OFFLINE_CACHE_NAME,
    standInPrefix: location.origin + STAND_IN_PATH_PREFIX,
    standInUrlsByMediaOrigin: Object.fromEntries(
      X_MEDIA_HOSTS.map(host => [
        `https://${host}`,
        mapToStandInUrl(`https://${host}/`, location.origin),
      ]),
    ),
  });
  const controlled = new Promise(resolve =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register(
    `/preview/serviceWorker.js?${new URLSearchParams({config})}`,
    {scope: '/'},
  );
  if (!serviceWorker.controller) {
    (await serviceWorker.ready).active?.postMessage('claim');
    await controlled;
  }
};
