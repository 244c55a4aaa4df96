import {useState, type ReactElement} from 'react';
import {buildAppLink, findStatusLink} from '../../../lib/Helpers/statusLinks';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import type {Device} from '../device';

interface LinksSectionProps {
  device: Device;
}

export const LinksSection = ({device}: LinksSectionProps): ReactElement => {
  const [text, setText] = useState(SAMPLE_POSTS.valleyVideo.url);
  const {clipboard} = device.standIns;

  const copyText = () => {
    clipboard.text = text;
    // The browser may refuse; the phone's clipboard has the text either way.
    navigator.clipboard.writeText(text).catch(() => {});
  };

  const openLink = () => {
    const link = findStatusLink(text);
    device.openLink(link ? buildAppLink(link.statusId) : text);
  };

  return (
    <section>
      <h2>Links</h2>
      <select
        aria-label="Sample post"
        value={text}
        onChange={event => setText(event.target.value)}>
        <option value="">Your own text</option>
        {Object.values(SAMPLE_POSTS).map(({label, url}) => (
          <option key={url} value={url}>
            {label}
          </option>
        ))}
      </select>
      <input
        type="text"
        aria-label="Link or text"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <div className="row">
        <button onClick={copyText}>Copy</button>
        <button onClick={() => device.receiveShare(text)}>Share to app</button>
        <button onClick={openLink}>Open as app link</button>
      </div>
      <p>Clipboard: {clipboard.text || 'empty'}</p>
    </section>
  );
};
