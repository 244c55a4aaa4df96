import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {NativeViews} from '../../../types/views';

/** Each view keeps its props, so a test reads them and fires its events by `testID`. */
export const createTestViews = () => {
  const videoHandle = {seek: jest.fn()};
  const webViewHandle = {injectScript: jest.fn(), reload: jest.fn()};
  const views: NativeViews = {
    GradientView: ({style, children}) => <View style={style}>{children}</View>,
    VideoView: ({ref, ...props}) => {
      useImperativeHandle(ref, () => videoHandle);
      return <View testID="video-view" {...props} />;
    },
    WebView: ({ref, ...props}) => {
      useImperativeHandle(ref, () => webViewHandle);
      return <View testID="web-view" {...props} />;
    },
  };
  return {views, videoHandle, webViewHandle};
};
