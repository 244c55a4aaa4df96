import type {ReactElement} from 'react';
import type {PreviewStandIns} from '../previewDependencies';

interface ActivitySectionProps {
  standIns: PreviewStandIns;
}

const listActivity = ({
  links,
  notifications,
  photoLibrary,
  sharing,
}: PreviewStandIns): string[] => [
  ...photoLibrary.addedFiles.map(({name}) => `Saved to Photos: ${name}`),
  ...sharing.savedFileNames.map(name => `Saved to Files: ${name}`),
  ...sharing.sharedFileNames.map(name => `Shared file: ${name}`),
  ...sharing.sharedTexts.map(text => `Shared: ${text}`),
  ...links.openedUrls.map(url => `Opened: ${url}`),
  ...Array<string>(links.settingsOpenCount).fill('Opened the system settings'),
  ...notifications.shownNotifications.map(
    ({title, body}) => `Notification: ${title}. ${body}`,
  ),
];

export const ActivitySection = ({
  standIns,
}: ActivitySectionProps): ReactElement => {
  const lines = listActivity(standIns);
  return (
    <section>
      <h2>What left the app</h2>
      {lines.length === 0 ? (
        <p>Nothing since the launch.</p>
      ) : (
        <ul>
          {lines.map((line, index) => (
            <li key={index}>{line}</li>
          ))}
        </ul>
      )}
    </section>
  );
};
