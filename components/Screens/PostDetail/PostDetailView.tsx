import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faFolderPlus} from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {View, type ScrollView} from 'react-native';
import {sharePostLink} from '../../../lib/Services/Posts/sharePost';
import {useAction} from '../../../lib/Stores/useAction';
import {useOpenUrl} from '../../../lib/Stores/useOpenUrl';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import type {PostQuery} from '../../../types/postQuery';
import {ActionBar, type BarAction} from '../../Common/ActionBar';
import {IconButton} from '../../Common/IconButton';
import {Screen} from '../../Common/Screen';
import {OrganizeCard} from './OrganizeCard';
import {PostContent} from './PostContent';
import {PostDetailSheets, type PostSheetName} from './PostDetailSheets';
import {PostLinkContent} from './PostLinkContent';
import {PostStepper} from './PostStepper';
import {useNoteGuard} from './useNoteGuard';

interface PostDetailViewProps {
  post: Post;
  query?: PostQuery;
  onStep(postId: string): void;
  onDeleted(): void;
}

export const PostDetailView = ({
  post,
  query,
  onStep,
  onDeleted,
}: PostDetailViewProps): ReactElement => {
  const styles = useStyles();
  const vault = useVault();
  const openUrl = useOpenUrl();
  const {leaveAfterSaving, discardSheet} = useNoteGuard(post.id);
  const [sheetName, setSheetName] = useState<PostSheetName | null>(null);
  const share = useAction(
    () => sharePostLink(vault, post),
    "Couldn't open the share sheet. Try again.",
  );

  const scrollRef = useRef<ScrollView>(null);
  const revealNote = useCallback(() => scrollRef.current?.scrollToEnd(), []);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0, animated: false});
    setSheetName(null);
  }, [post.id]);

  const barActions: BarAction[] = [
    {
      label: 'Collection',
      icon: faFolderPlus,
      onPress: () => setSheetName('collections'),
    },
    {
      label: 'Export',
      icon: faDownload,
      isDisabled: post.media.length === 0,
      onPress: () => setSheetName('export'),
    },
    {label: 'Share link', icon: faShareNodes, onPress: share.run},
    {
      label: 'Delete',
      icon: faTrash,
      tone: 'danger',
      onPress: () => leaveAfterSaving(() => setSheetName('delete')),
    },
  ];

  return (
    <Screen
      title="Post"
      scrollRef={scrollRef}
      contentStyle={styles.content}
      actionBar={<ActionBar actions={barActions} />}
      actions={
        <>
          {query && (
            <PostStepper
              postId={post.id}
              query={query}
              onStep={postId => leaveAfterSaving(() => onStep(postId))}
            />
          )}
          <IconButton
            icon={faArrowUpRightFromSquare}
            label="Open original"
            onPress={() => openUrl(post.url)}
          />
          <IconButton
            icon={faEllipsis}
            label="More actions"
            onPress={() => setSheetName('more')}
          />
        </>
      }>
      <View key={post.id} testID={`post-${post.id}`}>
        <View style={styles.post}>
          {post.hasContent ? (
            <PostContent post={post} />
          ) : (
            <PostLinkContent post={post} />
          )}
        </View>
        <View style={styles.organize}>
          <OrganizeCard
            post={post}
            onEditTags={() => setSheetName('tags')}
            onRevealNote={revealNote}
          />
        </View>
        <PostDetailSheets
          post={post}
          sheetName={sheetName}
          onSheetChange={setSheetName}
          onDeleted={onDeleted}
        />
        {discardSheet}
      </View>
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: {padding: 0},
  post: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  organize: {paddingHorizontal: SPACING.page, paddingVertical: SPACING.md},
}));
