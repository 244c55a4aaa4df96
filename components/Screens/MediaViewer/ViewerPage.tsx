import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {isVideoFile} from '../../../lib/Helpers/mediaItems';
import {useImageLoad} from '../../../lib/Stores/useImageLoad';
import {useMediaSource} from '../../../lib/Stores/useMediaSource';
import {usePlayback} from '../../../lib/Stores/usePlayback';
import {MediaErrorNotice, MediaNotice} from '../../Common/Media/MediaNotice';
import {ImageSurface, VideoSurface} from '../../Common/Media/MediaSurface';
import {PlayPauseButton, VideoControls} from '../../Common/Media/VideoControls';
import {VideoOverlay} from '../../Common/Media/VideoOverlay';
import {ViewerPageFrame, type ViewerPageProps} from './ViewerPageFrame';

export const ViewerPage = (props: ViewerPageProps): ReactElement =>
  isVideoFile(props.page.item) ? (
    <VideoPage {...props} />
  ) : (
    <ImagePage {...props} />
  );

const VideoPage = (props: ViewerPageProps): ReactElement => {
  const {post, item, pageIndex} = props.page;
  const source = useMediaSource(post, item);
  const playback = usePlayback(item, source, {
    isActive: useIsFocused() && pageIndex === props.pager.currentIndex,
    shouldAutoPlay: true,
  });
  const controls =
    item.kind === 'gif' ? (
      <PlayPauseButton playback={playback} variant="plain" />
    ) : (
      <VideoControls playback={playback} />
    );
  return (
    <ViewerPageFrame
      {...props}
      surface={
        <VideoSurface item={item} playback={playback} resizeMode="contain" />
      }
      overlay={<VideoOverlay item={item} source={source} playback={playback} />}
      controls={playback.viewProps && controls}
    />
  );
};

const ImagePage = (props: ViewerPageProps): ReactElement => {
  const {post, item} = props.page;
  const source = useMediaSource(post, item);
  const imageLoad = useImageLoad(source);
  const isDeferred =
    source.uri !== null && imageLoad.uri === null && !imageLoad.hasFailed;
  return (
    <ViewerPageFrame
      {...props}
      surface={
        <ImageSurface
          item={item}
          imageLoad={imageLoad}
          resizeMode="contain"
          isZoomable
        />
      }
      overlay={
        isDeferred ? (
          <MediaNotice
            icon={faCloudArrowDown}
            message="Load full size"
            onPress={imageLoad.load}
          />
        ) : (
          <MediaErrorNotice
            source={source}
            hasFailed={imageLoad.hasFailed}
            onRetry={imageLoad.load}
          />
        )
      }
    />
  );
};
