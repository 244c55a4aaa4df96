import gifencSource from 'gifenc/dist/gifenc.js';

export const MAX_GIF_DURATION_SEC = 60;

/** A multiple of 10, because a GIF stores delays in hundredths of a second. */
const FRAME_DURATION_MS = 50;
const MAX_GIF_SIDE_PIXELS = 640;

// It is text because Hermes cannot return the source of a function.
const ENCODER_SCRIPT = `
  const videoParts = [];

  const postToApp = message => window.ReactNativeWebView.postMessage(JSON.stringify(message));

  const waitForEvent = (video, eventName) =>
    new Promise((resolve, reject) => {
      video.addEventListener(eventName, resolve, {once: true});
      video.onerror = () => reject(new Error('Video error: code=' + video.error.code));
    });

  const encodeBase64 = bytes =>
    new Promise(resolve => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
      reader.readAsDataURL(new Blob([bytes]));
    });

  const loadVideo = async () => {
    const video = document.querySelector('video');
    video.src = URL.createObjectURL(new Blob(videoParts, {type: 'video/mp4'}));
    // WebKit decodes no frame of a video that has never played.
    await video.play();
    video.pause();
    return video;
  };

  const createFrameReader = video => {
    const scale = Math.min(1, ${MAX_GIF_SIDE_PIXELS} / Math.max(video.videoWidth, video.videoHeight));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(video.videoWidth * scale));
    canvas.height = Math.max(1, Math.round(video.videoHeight * scale));
    const context = canvas.getContext('2d', {willReadFrequently: true});
    return async positionSec => {
      video.currentTime = positionSec;
      await waitForEvent(video, 'seeked');
      context.drawImage(video, 0, 0, canvas.width, canvas.height);
      return context.getImageData(0, 0, canvas.width, canvas.height);
    };
  };

  const encodeFrames = async video => {
    const readFrame = createFrameReader(video);
    const frameCount = Math.max(1, Math.round((video.duration * 1000) / ${FRAME_DURATION_MS}));
    const encoder = exports.GIFEncoder({auto: false});
    encoder.writeHeader();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      const {data, width, height} = await readFrame(((frameIndex + 0.5) * video.duration) / frameCount);
      const palette = exports.quantize(data, 256);
      const options = {palette, delay: ${FRAME_DURATION_MS}, first: frameIndex === 0};
      encoder.writeFrame(exports.applyPalette(data, palette), width, height, options);
      if (frameIndex === frameCount - 1) {
        encoder.finish();
      }
      postToApp({type: 'frame', base64: await encodeBase64(encoder.bytes()), progress: (frameIndex + 1) / frameCount});
      encoder.reset();
    }
  };

  window.appendVideoPart = base64 => {
    videoParts.push(Uint8Array.from(atob(base64), character => character.charCodeAt(0)));
  };

  window.encodeVideo = async () => {
    try {
      const video = await loadVideo();
      if (video.duration > ${MAX_GIF_DURATION_SEC}) {
        postToApp({type: 'too_long'});
      } else {
        await encodeFrames(video);
        postToApp({type: 'done'});
      }
    } catch (error) {
      postToApp({type: 'error', message: String(error)});
    }
  };
`;

/** Converts an MP4 that it receives through `appendVideoPart` to a GIF that it posts frame by frame. */
export const GIF_ENCODER_PAGE = `<!DOCTYPE html>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; media-src blob:">
<video muted playsinline width="64" height="64"></video>
<script>const exports = {};
${gifencSource}
</script>
<script>${ENCODER_SCRIPT}</script>`;
