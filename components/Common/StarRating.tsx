import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../lib/Helpers/formatting';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarRatingProps {
  rating: number;
}

export const StarRating = ({rating}: StarRatingProps): ReactElement => (
  <View role="img" aria-label={`Rated ${rating} of 5`} style={styles.row}>
    {STAR_VALUES.map(value => (
      <Icon
        key={value}
        icon={faStar}
        size={13}
        tone={value <= rating ? 'star' : 'inactive'}
      />
    ))}
  </View>
);

interface StarRatingInputProps extends StarRatingProps {
  /** Pressing the current rating gives 0. */
  onChange(rating: number): void;
  label?: string;
  isLarge?: boolean;
}

export const StarRatingInput = ({
  rating,
  onChange,
  label = 'Rating',
  isLarge,
}: StarRatingInputProps): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {STAR_VALUES.map(value => (
      <Touchable
        key={value}
        role="radio"
        label={formatCount(value, 'star')}
        aria-checked={value === rating}
        accessibilityHint={value === rating ? 'Clears the rating' : undefined}
        onPress={() => onChange(value === rating ? 0 : value)}
        style={[styles.star, isLarge && styles.largeStar]}>
        <Icon
          icon={faStar}
          size={isLarge ? 40 : 26}
          tone={value <= rating ? 'star' : 'inactive'}
        />
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  star: {alignItems: 'center'},
  largeStar: {width: 56, height: 56},
});
