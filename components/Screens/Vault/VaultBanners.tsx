import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {
  dismissNotice,
  getNoticeStore,
  type Notice,
} from '../../../lib/Services/notices';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import {ImportBanner} from '../../Common/ImportBanner';
import {ListBanner} from '../../Common/PostList/ListBanner';

export const VaultBanners = (): ReactElement => {
  const notices = useStore(getNoticeStore(useVault()), state => state.notices);
  return (
    <>
      {notices.map(notice => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
      <ImportBanner />
    </>
  );
};

interface NoticeBannerProps {
  notice: Notice;
}

const NoticeBanner = ({
  notice: {id, tone, title, message, action},
}: NoticeBannerProps): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const {run} = useAction(async (target: NonNullable<Notice['action']>) =>
    'route' in target ? navigation.navigate(target.route) : target.run(),
  );
  return (
    <ListBanner
      tint={tone}
      title={title}
      message={message}
      action={action && {label: action.label, onPress: () => run(action)}}
      onDismiss={() => dismissNotice(vault, id)}
    />
  );
};
