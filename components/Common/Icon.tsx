import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {useTheme} from '../../lib/Stores/useTheme';
import {getToneColor, type Tone} from '../../styles/tones';

export type {IconDefinition};

interface IconProps {
  icon: IconDefinition;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(({icon, size = 18, tone = 'default'}: IconProps) => {
  const {colors} = useTheme();
  return (
    <FontAwesomeIcon
      icon={icon}
      size={size}
      color={getToneColor(colors, tone)}
    />
  );
});
