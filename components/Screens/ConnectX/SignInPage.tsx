import {useEffect, type ReactElement} from 'react';
import {
  completeSignIn,
  discardSignIn,
  isXPageUrl,
  SIGN_IN_URL,
} from '../../../lib/Services/XSession/xSession';
import {showToast} from '../../../lib/Stores/toastStore';
import {useVault} from '../../../lib/Stores/vaultContext';
import {AppText} from '../../Common/AppText';
import {Screen} from '../../Common/Screen';
import {useBackButton} from '../../Common/useBackButton';
import {XWebPage} from '../../Common/XWebPage';

/** No platform reports a new cookie, and X sets them without a page load. */
const COOKIE_CHECK_INTERVAL_MS = 500;

const SIGN_IN_SOURCE = {uri: SIGN_IN_URL};

interface SignInPageProps {
  /** Must be stable. */
  onClose(): void;
}

export const SignInPage = ({onClose}: SignInPageProps): ReactElement => {
  const vault = useVault();
  useBackButton(true, onClose);

  useEffect(() => {
    const checkCookies = (): Promise<void> =>
      completeSignIn(vault).catch(error => {
        vault.logError(error);
        showToast({
          message: "Couldn't store your sign-in on this phone. Try again.",
        });
        onClose();
      });
    const timer = setInterval(checkCookies, COOKIE_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      discardSignIn(vault).catch(vault.logError);
    };
  }, [vault, onClose]);

  return (
    <Screen
      title="Sign in to X"
      closeAction={{label: 'Cancel sign-in', onPress: onClose}}
      isScrollable={false}
      footer={
        <AppText variant="secondary" tone="muted" isCentered>
          This is x.com. Use your username and password.
        </AppText>
      }>
      <XWebPage source={SIGN_IN_SOURCE} shouldLoadUrl={isXPageUrl} />
    </Screen>
  );
};
