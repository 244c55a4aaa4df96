import {memo, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {formatUrl} from '../../../lib/Helpers/formatting';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import {
  splitTextBlocks,
  splitTextSegments,
  type TextSegment,
} from '../../../lib/Helpers/textEntities';
import {useOpenUrl} from '../../../lib/Stores/useOpenUrl';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {FONT_WEIGHTS} from '../../../styles/typography';
import {AppText} from '../../Common/AppText';
import {Touchable} from '../../Common/Touchable';

/** Text beyond either limit starts collapsed, so that the media and the note stay within reach. */
const MAX_UNCOLLAPSED_LENGTH = 600;
const MAX_UNCOLLAPSED_LINE_COUNT = 14;
const COLLAPSED_LINE_COUNT = 8;

interface PostTextProps {
  text: string;
  variant: 'post' | 'body';
}

/** Selectable text in which a link opens, a mention opens its profile, and a hashtag searches the Vault. */
export const PostText = memo(({text, variant}: PostTextProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const blocks = useMemo(() => splitTextBlocks(text), [text]);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return blocks.length === 0 ? null : (
    <View>
      {(isCollapsed ? blocks.slice(0, 1) : blocks).map((block, blockIndex) => (
        <AppText
          key={blockIndex}
          variant={variant}
          direction={getTextDirection(block)}
          // Android draws no ellipsis in selectable text.
          selectable={!isCollapsed}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {splitTextSegments(block).map((segment, index) =>
            segment.kind === 'text' ? (
              segment.text
            ) : (
              <TextLink key={index} segment={segment} />
            ),
          )}
        </AppText>
      ))}
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}>
          <AppText tone="accent" weight="semibold">
            {isExpanded ? 'Show less' : 'Show more'}
          </AppText>
        </Touchable>
      )}
    </View>
  );
});

interface TextLinkProps {
  segment: TextSegment;
}

const TextLink = ({segment: {kind, text}}: TextLinkProps): ReactElement => {
  const openUrl = useOpenUrl();
  const {searchVault} = useVaultFilters();
  const openSegment = (): void => {
    if (kind === 'hashtag') {
      searchVault(text);
    } else {
      openUrl(kind === 'mention' ? `https://x.com/${text.slice(1)}` : text);
    }
  };
  return (
    <Text role="link" onPress={openSegment} style={useLinkStyles().link}>
      {formatUrl(text)}
    </Text>
  );
};

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start'},
});

const useLinkStyles = createThemedStyles(colors => ({
  link: {color: colors.accent, fontWeight: FONT_WEIGHTS.medium},
}));
