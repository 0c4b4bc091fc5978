import { CAPTURE_SCENES } from './captureScenes';

export const ALL_SCENES = [...CAPTURE_SCENES];
