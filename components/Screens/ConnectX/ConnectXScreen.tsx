import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faUserLock} from '@fortawesome/free-solid-svg-icons/faUserLock';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import {retryPosts} from '../../../lib/Services/Posts/archivePosts';
import {
  disconnectX,
  listSignInPostIds,
} from '../../../lib/Services/XSession/xSession';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {
  useXConnection,
  X_CONNECTION_LABELS,
} from '../../../lib/Stores/useXConnection';
import {useVault} from '../../../lib/Stores/vaultContext';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {Screen} from '../../Common/Screen';
import {SectionTitle} from '../../Common/SectionTitle';
import {StatusHeading} from '../../Common/StatusHeading';
import {ConfirmSheet} from '../../Modals/ConfirmSheet';
import {SignInPage} from './SignInPage';

const CONNECTION_DETAILS = {
  connected: {
    icon: faCircleCheck,
    tint: 'success',
    message:
      'Nuthatch can save the protected and age-restricted posts that your account can see.',
  },
  disconnected: {
    icon: faUserLock,
    tint: 'info',
    message:
      'Most posts save without an account. Connect X for protected or age-restricted posts, and to import your bookmarks.',
  },
  expired: {
    icon: faClock,
    tint: 'warning',
    message:
      'X ended your session. Everything you saved is still here. Sign in again to save posts that need an account.',
  },
} as const;

export const ConnectXScreen = (): ReactElement => {
  const connection = useXConnection();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const closeSignIn = useCallback(() => setIsSigningIn(false), []);
  const isConnected = connection === 'connected';

  if (isSigningIn && isConnected) {
    setIsSigningIn(false);
  }
  if (isSigningIn) {
    return <SignInPage onClose={closeSignIn} />;
  }
  return (
    <Screen
      title="Connect X"
      footer={
        !isConnected && (
          <Button label="Sign in to X" onPress={() => setIsSigningIn(true)} />
        )
      }>
      <StatusHeading
        {...CONNECTION_DETAILS[connection]}
        title={X_CONNECTION_LABELS[connection]}
      />
      {isConnected && <ConnectedActions />}
      <SectionTitle>
        {isConnected ? 'Your privacy' : 'Before you sign in'}
      </SectionTitle>
      <RowGroup>
        {!isConnected && (
          <Row
            icon={faKey}
            title="Use your username and password"
            subtitle="Sign in with Google or Apple doesn't work inside apps like this one."
          />
        )}
        <Row
          icon={faLock}
          title="Your password isn't stored"
          subtitle="Only X's sign-in cookies are. They stay on this phone, encrypted, and are never in a backup."
        />
        <Row
          icon={faEyeSlash}
          title="Used only when needed"
          subtitle="The cookies go to x.com and nowhere else. Nuthatch never posts, likes or follows."
        />
      </RowGroup>
    </Screen>
  );
};

const ConnectedActions = (): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {data: postIds = []} = useVaultQuery(listSignInPostIds);
  const retry = useAction(async () => {
    await retryPosts(vault, postIds);
    showToast({message: `Retrying ${formatCount(postIds.length, 'post')}`});
  }, "Couldn't retry. Try again.");
  const disconnect = useAction(
    () => disconnectX(vault),
    "Couldn't disconnect. Try again.",
  );

  return (
    <>
      {postIds.length > 0 && (
        <Banner
          tint="info"
          title={`${formatCount(postIds.length, 'post needs', 'posts need')} sign-in`}
          message="Try again with your account."
          action={{
            label: postIds.length === 1 ? 'Retry' : 'Retry all',
            onPress: retry.run,
          }}
        />
      )}
      <RowGroup>
        <Row
          icon={faBookmark}
          title="Import your bookmarks"
          onPress={() => navigation.navigate('BookmarkCapture')}
        />
        <Row
          icon={faLinkSlash}
          title="Disconnect"
          isDanger
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Disconnect X?"
        message="Your sign-in is removed from this phone. Your saved posts stay."
        confirmLabel="Disconnect"
        isDanger
        onConfirm={disconnect.run}
      />
    </>
  );
};
