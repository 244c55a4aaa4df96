import {dependencies} from '../../../package.json';

/** The About screen credits these one by one. */
const OTHER_LICENSE_PACKAGES = [
  '@fortawesome/free-solid-svg-icons',
  '@notifee/react-native',
];

export const MIT_LICENSE_PACKAGES = Object.keys(dependencies).filter(
  name => !OTHER_LICENSE_PACKAGES.includes(name),
);
