import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {create} from 'zustand';
import {SPACING} from '../../styles/metrics';

/** Clears the tab bar, an action bar and a footer with one button. */
const BOTTOM_BAR_CLEARANCE = 80;

const useBottomBarStore = create(() => ({hasBottomBar: true}));

/** Positions the toasts for the calling screen while it has the focus. */
export const useBottomBarReport = (hasBottomBar: boolean): void => {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const reportBottomBar = (): void =>
      useBottomBarStore.setState({hasBottomBar});
    if (navigation?.isFocused()) {
      reportBottomBar();
    }
    return navigation?.addListener('focus', reportBottomBar);
  }, [hasBottomBar, navigation]);
};

/** The distance between the toasts and the bottom of the safe area. */
export const useToastClearance = (): number =>
  useBottomBarStore(state =>
    state.hasBottomBar ? BOTTOM_BAR_CLEARANCE : SPACING.md,
  );
