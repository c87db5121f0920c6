// A covered native screen keeps its layout, and must stay visible for the back gesture.
export { Fragment as PauseWhileCovered } from 'react';
