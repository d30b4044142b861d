import {Gesture} from 'react-native-gesture-handler';

const ACTIVATION_POINTS = 4;
const SCROLL_POINTS = 12;

/** A pan that leaves vertical drags to the scroll view around it. */
export const createHorizontalPan = () =>
  Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_POINTS, ACTIVATION_POINTS])
    .failOffsetY([-SCROLL_POINTS, SCROLL_POINTS]);

export const createTap = onTap =>
  Gesture.Tap().runOnJS(true).maxDistance(SCROLL_POINTS).onStart(onTap);
