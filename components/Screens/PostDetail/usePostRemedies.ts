import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {faHardDrive} from '@fortawesome/free-solid-svg-icons/faHardDrive';
import {faRightToBracket} from '@fortawesome/free-solid-svg-icons/faRightToBracket';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faWrench} from '@fortawesome/free-solid-svg-icons/faWrench';
import {useNavigation} from '@react-navigation/native';
import type {PostRemedy} from '../../../lib/Helpers/postAdvice';
import {retryPosts} from '../../../lib/Services/Posts/archivePosts';
import {isOnline} from '../../../lib/Services/Vault/vault';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useOpenUrl} from '../../../lib/Stores/useOpenUrl';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {Post} from '../../../types/post';
import type {IconDefinition} from '../../Common/Icon';

interface RemedyButton {
  label: string;
  icon: IconDefinition;
  onPress(): void;
}

export const usePostRemedies = (
  post: Post,
): Record<PostRemedy, RemedyButton> => {
  const vault = useVault();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const retry = useAction(async () => {
    await retryPosts(vault, [post.id]);
    if (!isOnline(vault)) {
      showToast({message: "Will retry when you're back online"});
    }
  }, "Couldn't retry this post. Try again.");

  return {
    retry: {label: 'Retry', icon: faRotateRight, onPress: retry.run},
    loadNow: {label: 'Load now', icon: faCloudArrowDown, onPress: retry.run},
    connect: {
      label: 'Connect X',
      icon: faRightToBracket,
      onPress: () => navigation.navigate('ConnectX'),
    },
    openOriginal: {
      label: 'View on X',
      icon: faArrowUpRightFromSquare,
      onPress: () => openUrl(post.url),
    },
    openStorage: {
      label: 'See storage',
      icon: faHardDrive,
      onPress: () => navigation.navigate('Storage'),
    },
    openRepair: {
      label: 'Repair',
      icon: faWrench,
      onPress: () => navigation.navigate('Repair'),
    },
  };
};
