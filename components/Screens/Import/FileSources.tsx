import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faTable} from '@fortawesome/free-solid-svg-icons/faTable';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {SectionTitle} from '../../Common/SectionTitle';
import {ExportImportRow} from './ExportImportRow';

export const FileSources = (): ReactElement => {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>Files you can choose</SectionTitle>
      <RowGroup>
        <Row
          icon={faHeart}
          iconTint="neutral"
          title="Your likes and posts"
          subtitle="In X, open Settings › Your account › Download an archive. Unzip it and choose like.js, or tweets.js with account.js, from its data folder."
        />
        <Row
          icon={faTable}
          iconTint="neutral"
          title="twitter-web-exporter"
          subtitle="Export JSON or CSV from this browser script. Turn on “Include all metadata” and nothing has to load again."
        />
        <Row
          icon={faLink}
          iconTint="neutral"
          title="Any list of links"
          subtitle="A text, CSV or HTML file, such as your notes or your browser's bookmarks."
        />
      </RowGroup>
      <SectionTitle>Other sources</SectionTitle>
      <RowGroup>
        <Row
          icon={faBookmark}
          title="X bookmarks"
          subtitle="Scroll through them and they're collected"
          onPress={() => navigation.navigate('BookmarkCapture')}
        />
        <ExportImportRow />
      </RowGroup>
    </>
  );
};
