/** A finger must travel this far before a pan takes the touch from the view beneath it. */
export const SWIPE_ACTIVATION_DISTANCE = 12;

const SWIPE_COMPLETION_DISTANCE = 70;

/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

/** Returns the direction of a completed swipe along one axis, or 0 if it was too short or was flicked back. */
export function getSwipeDirection(translation: number, velocity: number): -1 | 0 | 1 {
    'worklet';
    const projectedDistance = translation + velocity * PROJECTION_SECONDS;
    if (Math.abs(projectedDistance) < SWIPE_COMPLETION_DISTANCE || projectedDistance * translation <= 0) {
        return 0;
    }
    return translation < 0 ? -1 : 1;
}
